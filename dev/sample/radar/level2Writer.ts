import type { RadarSite } from '../../../core/api/radar';
import { DAY } from '../../../core/clock';
import {
  BODY_AT,
  FRAME_BYTES,
  MESSAGE,
  UNUSED_BYTES,
} from '../../../server/formats/level2/messages';
import type { MomentLayout, MomentName, Ray } from '../../../server/formats/level2/radial';

export interface CutToWrite {
  site: RadarSite;
  cut: number;
  rays: Ray[];
  /** One byte a gate, ray after ray. */
  moments: (Omit<MomentLayout, 'bits'> & { name: MomentName; codes: Uint8Array })[];
}

const [VOLUME_BLOCK, RADIAL_BLOCK, MOMENT_BLOCK] = [44, 28, 28];
const dayOf = (time: number) => Math.floor(time / DAY) + 1;

export function volumeHeader(siteId: string, volumeNumber: number, time: number): Buffer {
  const header = Buffer.alloc(24);
  header.write(`AR2V0006.${String(volumeNumber).padStart(3, '0')}`);
  header.writeUInt32BE(dayOf(time), 12);
  header.writeUInt32BE(time % DAY, 16);
  header.write(siteId, 20);
  return header;
}

function blankMessage(type: number, bytes: number): Buffer {
  const message = Buffer.alloc(bytes + (bytes % 2));
  message.writeUInt16BE((message.length - UNUSED_BYTES) / 2, UNUSED_BYTES);
  message[UNUSED_BYTES + 3] = type;
  return message;
}

export function scanPlanMessage(tiltsDeg: readonly number[]): Buffer {
  const message = blankMessage(MESSAGE.scanPlan, FRAME_BYTES);
  message.writeUInt16BE(tiltsDeg.length, BODY_AT + 6);
  tiltsDeg.forEach((tiltDeg, cut) =>
    message.writeUInt16BE(Math.round((tiltDeg * 32768) / 180) & 0xffff, BODY_AT + 22 + 46 * cut),
  );
  return message;
}

/** What every ray of the cut shares, and where its own values go. */
function radialTemplate({ site, cut, rays, moments }: CutToWrite) {
  const sizes = [VOLUME_BLOCK, RADIAL_BLOCK, ...moments.map(({ gates }) => MOMENT_BLOCK + gates)];
  let end = 32 + 4 * sizes.length;
  const pointers = sizes.map((size) => (end += size) - size);
  const [volumeAt = 0, radialAt = 0, ...momentsAt] = pointers;

  const template = blankMessage(MESSAGE.radial, BODY_AT + end);
  const body = template.subarray(BODY_AT);
  body.write(site.id);
  body[20] = rays.length > 360 ? 1 : 2;
  body[22] = cut;
  body.writeUInt16BE(pointers.length, 30);
  pointers.forEach((pointer, block) => body.writeUInt32BE(pointer, 32 + 4 * block));
  body.write('RVOL', volumeAt);
  body.writeUInt16BE(VOLUME_BLOCK, volumeAt + 4);
  body.writeFloatBE(site.lat, volumeAt + 8);
  body.writeFloatBE(site.lon, volumeAt + 12);
  body.writeInt16BE(site.altitudeM, volumeAt + 16);
  body.writeUInt16BE(212, volumeAt + 40);
  body.write('RRAD', radialAt);
  body.writeUInt16BE(RADIAL_BLOCK, radialAt + 4);
  moments.forEach(({ name, gates, firstGateM, gateM, scale, offset }, index) => {
    const block = body.subarray(momentsAt[index]);
    block.write(`D${name}`.padEnd(4));
    block.writeUInt16BE(gates, 8);
    block.writeInt16BE(firstGateM, 10);
    block.writeUInt16BE(gateM, 12);
    block[19] = 8;
    block.writeFloatBE(scale, 20);
    block.writeFloatBE(offset, 24);
  });
  return { template, radialAt, momentsAt };
}

/** One message 31 for each ray, all of one length. */
export function radialMessages(cut: CutToWrite): Buffer {
  const { template, radialAt, momentsAt } = radialTemplate(cut);
  const messages = Buffer.alloc(template.length * cut.rays.length, template);
  cut.rays.forEach(({ time, azimuthDeg, elevationDeg, status, nyquistMs }, ray) => {
    const at = ray * template.length + BODY_AT;
    messages.writeUInt32BE(time % DAY, at + 4);
    messages.writeUInt16BE(dayOf(time), at + 8);
    messages.writeFloatBE(azimuthDeg, at + 12);
    messages[at + 21] = status;
    messages.writeFloatBE(elevationDeg, at + 24);
    messages.writeUInt16BE(Math.round(nyquistMs * 100), at + radialAt + 16);
    cut.moments.forEach(({ codes, gates }, index) => {
      const own = codes.subarray(ray * gates, (ray + 1) * gates);
      messages.set(own, at + (momentsAt[index] ?? 0) + MOMENT_BLOCK);
    });
  });
  return messages;
}

let compressor: ReturnType<typeof loadCompressor> | undefined;

async function loadCompressor() {
  const bzip2 = new (await import('bzip2-wasm')).default();
  await bzip2.init();
  return bzip2;
}

/** A record: its length, then the messages as one bzip2 stream. */
export async function compressRecord(messages: Uint8Array): Promise<Buffer> {
  const bzip2 = await (compressor ??= loadCompressor());
  const stream = bzip2.compress(messages, 1, Math.min(2 * messages.length + 600, 2 ** 20));
  const record = Buffer.concat([Buffer.alloc(4), stream]);
  record.writeInt32BE(stream.length);
  return record;
}
