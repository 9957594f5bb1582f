import {sum} from 'd3-array';

const LIMITS = [
  {calls: 10_000, milliseconds: 86_400_000, reason: 'Daily API request limit exceeded.'},
  {calls: 5000, milliseconds: 3_600_000, reason: 'Hourly API request limit exceeded.'},
  {calls: 600, milliseconds: 60_000, reason: 'Minutely API request limit exceeded.'},
];

/** The provider's limits for one address. A request that passes a limit is served, and blocks later ones. */
export class Quota {
  /** Whether any request has taken the count past a limit. */
  wasPassed = false;
  total = 0;
  private spent: {at: number; cost: number}[] = [];

  constructor(private readonly now: () => number) {}

  /** Counts the request, or gives the reason for refusing it. */
  charge(cost: number): string | null {
    const now = this.now();
    const used = LIMITS.map(limit => ({...limit, used: sum(this.spent, ({at, cost}) => (now - at < limit.milliseconds ? cost : 0))}));
    const blocking = used.find(({used, calls}) => used >= calls);
    if (!blocking) {
      this.spent.push({at: now, cost});
      this.total += cost;
      this.wasPassed ||= used.some(({used, calls}) => used + cost > calls);
    }
    return blocking?.reason ?? null;
  }

  reset(): void {
    this.spent = [];
  }
}
