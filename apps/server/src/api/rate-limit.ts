import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from './refusal';

/** Counts attempts by key, in this process's memory. */
export class RateLimit {
  private readonly limiter: RateLimiterMemory;

  constructor(
    private readonly attempts: number,
    minutes: number,
  ) {
    this.limiter = new RateLimiterMemory({ points: attempts, duration: minutes * 60 });
  }

  /** Counts one attempt, and refuses it when it is one too many. */
  async take(key: string): Promise<void> {
    try {
      await this.limiter.consume(key);
    } catch (usage) {
      if (!(usage instanceof RateLimiterRes)) throw usage;
      const retryAfterSeconds = Math.ceil(usage.msBeforeNext / 1000);
      throw new Refusal('rate-limited', { limit: this.attempts, retryAfterSeconds });
    }
  }

  /** Uncounts an attempt that proved honest. */
  async giveBack(key: string): Promise<void> {
    await this.limiter.reward(key);
  }
}
