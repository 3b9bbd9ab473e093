import type { Page } from "@playwright/test";
import type { Analyst } from "./analyst";

export type Clip = { name: string; mimeType: string; buffer: Buffer };
type Shape = { seconds: number; fps?: number; width?: number; height?: number };

/** Runs in the page: VP8 frames of a pitch with a moving ball and the time, a key frame a second. */
async function encodeFrames({ seconds, fps, width, height }: Required<Shape>) {
  const frames: string[] = [];
  const encoder = new VideoEncoder({
    output(chunk) {
      const bytes = new Uint8Array(chunk.byteLength);
      chunk.copyTo(bytes);
      frames.push(btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join("")));
    },
    error: reportError,
  });
  encoder.configure({ codec: "vp8", width, height, framerate: fps });
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext("2d")!;
  for (let at = 0; at < seconds * fps; at++) {
    const time = at / fps;
    pen.fillStyle = "green";
    pen.fillRect(0, 0, width, height);
    pen.fillStyle = "white";
    pen.font = `${height / 5}px sans-serif`;
    pen.fillText(`${Math.floor(time)} s`, width * 0.35, height * 0.4);
    pen.fillRect(((time % 10) / 10) * width, height * 0.55, height / 20, height / 20);
    const frame = new VideoFrame(canvas, { timestamp: time * 1e6 });
    encoder.encode(frame, { keyFrame: at % fps === 0 });
    frame.close();
    if (at % 50 === 0 && encoder.encodeQueueSize > 50) {
      while (encoder.encodeQueueSize > 0) await new Promise((next) => (encoder.ondequeue = next));
    }
  }
  await encoder.flush();
  return frames;
}

/** A WebM element. Every size is written in eight bytes, so none depends on its value. */
function element(id: string, ...content: Buffer[]) {
  const body = Buffer.concat(content);
  const size = Buffer.from([1, 0, 0, 0, 0, 0, 0, 0]);
  size.writeUInt32BE(body.length, 4);
  return Buffer.concat([Buffer.from(id, "hex"), size, body]);
}

function whole(id: string, value: number) {
  return element(id, Buffer.from(value.toString(16).padStart(8, "0"), "hex"));
}

/** One track, one cluster a second, and the length and the cues that make it seekable. */
function toWebm(frames: Buffer[], { seconds, fps, width, height }: Required<Shape>) {
  const duration = Buffer.alloc(8);
  duration.writeDoubleBE(seconds * 1000);
  const info = element("1549a966", whole("2ad7b1", 1_000_000), element("4489", duration));
  const picture = element("e0", whole("b0", width), whole("ba", height));
  const codec = element("86", Buffer.from("V_VP8"));
  const track = element("ae", whole("d7", 1), whole("73c5", 1), whole("83", 1), codec, picture);
  const head = Buffer.concat([info, element("1654ae6b", track)]);

  const clusters = Array.from({ length: seconds }, (_, second) => {
    const blocks = frames.slice(second * fps, (second + 1) * fps).map((frame, at) => {
      const header = Buffer.from([0x81, 0, 0, at === 0 ? 0x80 : 0]);
      header.writeInt16BE(Math.round((at * 1000) / fps), 1);
      return element("a3", header, frame);
    });
    return element("1f43b675", whole("e7", second * 1000), ...blocks);
  });

  function cues(firstClusterAt: number) {
    let position = firstClusterAt;
    const points = clusters.map((cluster, second) => {
      const place = element("b7", whole("f7", 1), whole("f1", position));
      position += cluster.length;
      return element("bb", whole("b3", second * 1000), place);
    });
    return element("1c53bb6b", ...points);
  }

  return Buffer.concat([
    element("1a45dfa3", element("4282", Buffer.from("webm")), whole("4287", 2), whole("4285", 2)),
    element("18538067", head, cues(head.length + cues(0).length), ...clusters),
  ]);
}

/** A real, seekable video of a whole number of seconds, encoded by a page that has the app open. */
export async function makeClip(page: Page, wanted: Shape): Promise<Clip> {
  const shape = { fps: 1, width: 320, height: 180, ...wanted };
  const frames = await page.evaluate(encodeFrames, shape);
  const buffer = toWebm(
    frames.map((frame) => Buffer.from(frame, "base64")),
    shape,
  );
  return { name: "match.webm", mimeType: "video/webm", buffer };
}

/** Taps the control that opens the picker, and picks `clip` in it. */
export async function pickClip(analyst: Analyst, clip: Clip | Clip[], testId = "video-attach") {
  const chooser = analyst.page.waitForEvent("filechooser");
  await analyst.tap(testId);
  await (await chooser).setFiles(clip);
}
