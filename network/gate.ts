import {min, sort} from 'd3-array';
import {create} from 'zustand';

import {PRIORITIES, Priority, spendQuota, waitForQuota} from 'network/quota';
import {Failure, FailureKind, kindOfFailure} from 'types/failure';
import {onAbort} from 'utils/onAbort';

// Past years may take 30 s. They get this long to finish once the user is waiting for something else.
const SEASON_GRACE_MS = 2000;
// These never reached the provider, or were refused before it counted them.
const FREE_FAILURES: FailureKind[] = ['offline', 'rate_limited', 'minute_limit', 'hour_limit', 'day_limit'];

export interface Turn {
  priority: Priority;
  signal?: AbortSignal;
  /** Called when the wait is over. */
  onSent?: () => void;
}

interface Ticket {
  cost: number;
  priority: Priority;
  controller: AbortController;
  admit: () => void;
  refuse: (failure: Failure) => void;
}

/** True while every request in the queue is waiting for the minute's quota. */
export const useIsPaused = create(() => false);

const waiting = new Set<Ticket>();
let inFlight: Ticket | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

const turnAway = (ticket: Ticket, kind: FailureKind): void => {
  if (waiting.delete(ticket)) {
    ticket.refuse(new Failure(kind));
  }
};

const admitNext = (): void => {
  clearTimeout(timer);
  const queue = sort(waiting, ticket => PRIORITIES.indexOf(ticket.priority));
  const waits: number[] = [];
  for (const ticket of inFlight ? [] : queue) {
    const wait = waitForQuota(ticket.cost, ticket.priority);
    if (typeof wait === 'string') {
      turnAway(ticket, wait);
    } else if (wait > 0) {
      waits.push(wait);
    } else if (!inFlight) {
      inFlight = ticket;
      waiting.delete(ticket);
      ticket.admit();
    }
  }
  const pause = inFlight ? undefined : min(waits);
  useIsPaused.setState(pause !== undefined, true);
  if (pause !== undefined) {
    timer = setTimeout(admitNext, pause);
  } else if (inFlight?.priority === 'season' && [...waiting].some(({priority}) => priority === 'now')) {
    timer = setTimeout(() => inFlight?.controller.abort(), SEASON_GRACE_MS);
  }
};

/** Every Flood request passes here, one at a time, as the provider serves them, and within its quota. */
export const throughGate = <Result>(cost: number, {priority, signal, onSent}: Turn, send: (signal: AbortSignal) => Promise<Result>): Promise<Result> =>
  new Promise<Result>((resolve, reject) => {
    const controller = new AbortController();
    const run = async () => {
      let isCounted = true;
      try {
        onSent?.();
        return await send(controller.signal);
      } catch (error) {
        isCounted = !FREE_FAILURES.includes(kindOfFailure(error));
        throw error;
      } finally {
        spendQuota(isCounted ? cost : 0);
        inFlight = null;
        admitNext();
      }
    };
    const ticket: Ticket = {cost, priority, controller, admit: () => resolve(run()), refuse: reject};
    waiting.add(ticket);
    onAbort(controller.signal, () => {
      turnAway(ticket, 'interrupted');
      admitNext();
    });
    onAbort(signal, () => controller.abort());
    // Requests made together, as when Detail opens, all join the queue before one is chosen.
    queueMicrotask(admitNext);
  });

/** Drops every request, sent or waiting. */
export const interruptRequests = (): void => {
  waiting.forEach(ticket => turnAway(ticket, 'interrupted'));
  inFlight?.controller.abort();
  admitNext();
};
