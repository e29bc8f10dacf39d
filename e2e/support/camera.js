/** Shows Chromium's fake camera an EAN-13 barcode. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const FRAME = { width: 640, height: 480 };
const MODULE_WIDTH = 2;
const BAR_HEIGHT = 80;
// The seven modules of each digit in set A. Set C is their complement, and set B is C reversed.
const SET_A = [0x0d, 0x19, 0x13, 0x3d, 0x23, 0x31, 0x2f, 0x3b, 0x37, 0x0b];
// The sets of digits 2 to 7 encode the first digit.
const LEFT_SETS = 'AAAAAA AABABB AABBAB AABBBA ABAABB ABBAAB ABBBAA ABABAB ABABBA ABBABA'.split(
  ' ',
);

function encodeDigit(digit, set) {
  const pattern = set === 'A' ? SET_A[digit] : SET_A[digit] ^ 0x7f;
  const modules = [...pattern.toString(2).padStart(7, '0')];
  return (set === 'B' ? modules.reverse() : modules).join('');
}

function encodeEan13([firstDigit, ...digits]) {
  const encodedDigits = digits.map((digit, index) =>
    encodeDigit(digit, LEFT_SETS[firstDigit][index] ?? 'C'),
  );
  return ['101', ...encodedDigits.slice(0, 6), '01010', ...encodedDigits.slice(6), '101'].join('');
}

/** Returns a Y4M video of one grey frame with `barcode` at its centre. */
function renderBarcodeVideo(barcode) {
  const { width, height } = FRAME;
  const modules = encodeEan13(barcode);
  const left = Math.floor((width - modules.length * MODULE_WIDTH) / 2);
  const luma = Buffer.alloc(width * height).map((_value, index) => {
    const isBarRow = Math.abs(index / width - height / 2) < BAR_HEIGHT / 2;
    const moduleIndex = Math.floor(((index % width) - left) / MODULE_WIDTH);
    return isBarRow && modules[moduleIndex] === '1' ? 16 : 200;
  });
  const header = `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, Buffer.alloc((width * height) / 2, 128)]);
}

/** Returns the argument of a `test.use` call at the top level of a spec file. */
export function createCameraOptions(barcode) {
  async function provideLaunchOptions({ launchOptions }, provide) {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'serwo-camera-'));
    const videoPath = path.join(directory, 'barcode.y4m');
    fs.writeFileSync(videoPath, renderBarcodeVideo(barcode));
    const args = [...launchOptions.args, `--use-file-for-fake-video-capture=${videoPath}`];
    await provide({ ...launchOptions, args });
    fs.rmSync(directory, { recursive: true });
  }
  return { launchOptions: [provideLaunchOptions, { scope: 'worker' }] };
}
