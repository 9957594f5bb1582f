import {once} from 'node:events';
import {createServer, ServerResponse} from 'node:http';
import {AddressInfo} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import pLimit from 'p-limit';

import {answerFlood, cellFor, costOf} from 'standIn/floodApi';
import {answerSearch} from 'standIn/geocodingApi';
import {cellKey} from 'standIn/grid';
import {Quota} from 'standIn/quota';
import {refusal, Reply} from 'standIn/reply';
import {River, Script, scriptRiver} from 'standIn/rivers';
import {Point} from 'types/river';

const MAX_OUTSTANDING = 5;
const DRIP_MS = 20;

/** What to do in place of the right reply. A drip never ends and is never idle. A function gets that reply to spoil or delay. */
export type Fault = 'hang' | 'drip' | 'drop' | Reply | ((right: Reply) => Reply | Promise<Reply>);

export interface FaultScope {
  when?: (url: URL) => boolean;
  times?: number;
}

/** Both Open-Meteo APIs on a loopback port, for the demo and every test. All its rivers are generated. */
export class StandIn {
  url = '';
  requests: URL[] = [];
  /** How many requests it has refused for being too many, unprompted. */
  rateLimited = 0;
  mostOutstanding = 0;
  /** The `Cache-Control` header of each request. */
  cacheControls: (string | undefined)[] = [];
  readonly quota = new Quota(() => performance.now());
  latencyMs = 0;
  /** The provider's source applies a search's region or country after the result limit, and its docs say before. */
  qualifies: 'before the limit' | 'after the limit' = 'after the limit';
  clock: () => number = () => Date.now();

  private scripted = new Map<string, River>();
  private faults: ({fault: Fault} & Required<FaultScope>)[] = [];
  private outstanding = 0;
  private readonly oneAtATime = pLimit(1);
  private readonly server = createServer((request, response) => void this.serve(new URL(request.url ?? '/', this.url), response));

  async start(port = 0): Promise<this> {
    await once(this.server.listen(port, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return this;
  }

  async stop(): Promise<void> {
    this.server.closeAllConnections();
    await once(this.server.close(), 'close');
  }

  setRiver(point: Point, river: River): void {
    const cell = cellFor(point);
    if (cell) {
      this.scripted.set(cellKey(cell), river);
    }
  }

  script(point: Point, script: Script): void {
    this.setRiver(point, scriptRiver(script));
  }

  misbehave(fault: Fault, {when = () => true, times = Infinity}: FaultScope = {}): void {
    this.faults.push({fault, when, times});
  }

  behave(): void {
    this.faults = [];
  }

  /** Holds the next matching reply until `release` is called. */
  hold(when?: FaultScope['when']): {arrived: Promise<void>; release: () => void} {
    let release = (): void => undefined;
    const released = new Promise<void>(resolve => (release = resolve));
    const arrived = new Promise<void>(resolve => {
      const wait = (right: Reply) => {
        resolve();
        return released.then(() => right);
      };
      this.misbehave(wait, {when, times: 1});
    });
    return {arrived, release};
  }

  private async serve(url: URL, response: ServerResponse): Promise<void> {
    this.requests.push(url);
    this.cacheControls.push(response.req.headers['cache-control']);
    const closed = once(response, 'close');
    const send = ({status, body}: Reply) =>
      response.writeHead(status, {'content-type': body.startsWith('<') ? 'text/html' : 'application/json; charset=utf-8', 'access-control-allow-origin': '*'}).end(body);
    const answer = async (right: () => Reply) => {
      await sleep(this.latencyMs);
      const planned = this.faults.find(({when, times}) => times > 0 && when(url));
      if (planned) {
        planned.times -= 1;
      }
      const fault = planned?.fault ?? right();
      if (fault === 'drop') {
        response.destroy();
      } else if (fault === 'drip') {
        const timer = setInterval(() => response.write(' '), DRIP_MS);
        void closed.then(() => clearInterval(timer));
      } else if (fault !== 'hang') {
        void Promise.resolve(typeof fault === 'function' ? fault(right()) : fault).then(send);
      }
      await closed;
    };

    if (url.pathname !== '/v1/flood') {
      return answer(() => (url.pathname === '/v1/search' ? answerSearch(url.searchParams, this.qualifies === 'after the limit') : refusal(404, 'Not Found')));
    }
    const reason = this.outstanding >= MAX_OUTSTANDING ? 'Too many concurrent requests' : this.quota.charge(costOf(url.searchParams));
    if (reason !== null) {
      this.rateLimited += 1;
      send(refusal(429, reason));
      return;
    }
    this.outstanding += 1;
    this.mostOutstanding = Math.max(this.mostOutstanding, this.outstanding);
    await this.oneAtATime(() => answer(() => answerFlood(url.searchParams, {now: this.clock(), scripted: this.scripted})));
    this.outstanding -= 1;
  }
}
