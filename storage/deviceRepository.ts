import AsyncStorage from "@react-native-async-storage/async-storage";
import { createRepository, type Repository } from "./repository";

export function createDeviceRepository(): Repository {
  return createRepository(AsyncStorage);
}
