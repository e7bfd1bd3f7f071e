import type { ApiReply, ApiRequest } from '@carb-diary/core/api/api-transport';
import type { Dice } from './dice';
import type { AccountId, SimServer } from './server';

interface Packet {
  session: AccountId | null;
  request: ApiRequest;
  resolve: (reply: ApiReply) => void;
  reject: (error: Error) => void;
}

/** Holds every request and reply until the run decides what becomes of it. */
export class Network {
  private readonly requests: Packet[] = [];
  private readonly replies: { packet: Packet; reply: ApiReply }[] = [];
  /** Requests that were already handled or given up on, and may still turn up at any later time. */
  private readonly strays: Packet[] = [];

  constructor(
    private readonly server: SimServer,
    private readonly dice: Dice,
  ) {}

  send(session: AccountId | null, request: ApiRequest): Promise<ApiReply> {
    return new Promise((resolve, reject) => this.requests.push({ session, request, resolve, reject }));
  }

  private async handle(packet: Packet): Promise<void> {
    this.strays.push(packet);
    this.replies.push({ packet, reply: await this.server.handle(packet.session, packet.request) });
  }

  /** One request, or several at once so that their commits race. */
  async deliverRequests(): Promise<void> {
    const packets = Array.from({ length: 1 + this.dice.below(3) }, () => this.dice.take(this.requests) ?? []);
    await Promise.all(packets.flat().map((packet) => this.handle(packet)));
  }

  deliverReply(): void {
    const sent = this.dice.take(this.replies);
    sent?.packet.resolve(sent.reply);
  }

  async repeatRequest(): Promise<void> {
    const packet = this.dice.pick(this.strays);
    if (packet) await this.server.handle(packet.session, packet.request);
  }

  /** The device hears of it at once, or only by its timeout. */
  lose(): void {
    const packet = this.dice.chance(0.5)
      ? this.dice.take(this.requests)
      : this.dice.take(this.replies)?.packet;
    if (!packet) return;
    this.strays.push(packet);
    if (this.dice.chance(0.7)) packet.reject(new Error('Lost'));
  }

  /** Delivers all that is on its way. Resolves to whether there was anything. */
  async flush(): Promise<boolean> {
    const busy = this.requests.length + this.replies.length > 0;
    await Promise.all(this.requests.splice(0).map((packet) => this.handle(packet)));
    for (const { packet, reply } of this.replies.splice(0)) packet.resolve(reply);
    return busy;
  }
}
