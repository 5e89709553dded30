interface Span {
  from: number;
  until: number;
}

const isOutside = ({ from, until }: Span, time: number): boolean => time < from || time >= until;

/** For each product, the span of time for which its entry is right. A clock may also be set back. */
export class Schedule {
  private readonly spans = new Map<string, Span>();
  /** Inside every span, so that most checks look at nothing else. */
  private calm: Span = { from: -Infinity, until: Infinity };

  set(id: string, turningPoints: number[], now: Date): void {
    const time = now.getTime();
    const span = {
      from: Math.max(...turningPoints.filter(point => point <= time)),
      until: Math.min(...turningPoints.filter(point => point > time)),
    };
    if (turningPoints.length > 0) this.spans.set(id, span);
    else this.spans.delete(id);
    this.narrowCalm(span);
  }

  due(now: Date): string[] {
    const time = now.getTime();
    if (!isOutside(this.calm, time)) return [];
    this.calm = { from: -Infinity, until: Infinity };
    const due: string[] = [];
    // Due spans count too, so that they are found again should their reload fail.
    for (const [id, span] of this.spans) {
      this.narrowCalm(span);
      if (isOutside(span, time)) due.push(id);
    }
    return due;
  }

  private narrowCalm({ from, until }: Span): void {
    this.calm.from = Math.max(this.calm.from, from);
    this.calm.until = Math.min(this.calm.until, until);
  }
}
