import { createServer } from "node:http";
import sirv from "sirv";
import { PORT } from "./browser";

createServer(sirv("dist", { dev: true })).listen(PORT, "127.0.0.1");
