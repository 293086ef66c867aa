const RESOLUTIONS = [1, 0.7, 0.5, 0.35, 0.25];
const PROMPT_FRAMES_TO_SHARPEN = 60;

/** Picks the resolution of a moving picture from how long its frames take. */
export class Pace {
  private level = 0;
  private late = 0;
  private prompt = 0;

  constructor(private readonly lateMs: number) {}

  get resolution(): number {
    return RESOLUTIONS[this.level] ?? 1;
  }

  record(frameMs: number): void {
    this.late = frameMs > this.lateMs ? this.late + 1 : 0;
    this.prompt = frameMs < 0.55 * this.lateMs ? this.prompt + 1 : 0;
    // One late frame is more often a tile being unpacked than a slow GPU.
    if (this.late >= 2) this.level = Math.min(this.level + 1, RESOLUTIONS.length - 1);
    if (this.prompt >= PROMPT_FRAMES_TO_SHARPEN) {
      this.level = Math.max(this.level - 1, 0);
      this.prompt = 0;
    }
  }
}
