/** Halves after a failure and doubles after a success, since a slow line may never carry a full page in time. */
export class AdaptiveSize {
  private size: number;

  constructor(
    private readonly least: number,
    private readonly most: number,
  ) {
    this.size = most;
  }

  async use<T>(request: (size: number) => Promise<T>): Promise<T> {
    try {
      const answer = await request(this.size);
      this.size = Math.min(this.most, this.size * 2);
      return answer;
    } catch (error) {
      this.size = Math.max(this.least, Math.ceil(this.size / 2));
      throw error;
    }
  }
}
