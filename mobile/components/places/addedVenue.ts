import type { VenueCard } from '@food/core';
import { useEffect, useEffectEvent, useId } from 'react';

// A screen's params hold only what a link can, so a picker passes a ticket in place of a function.
const waiting = new Map<string, (venue: VenueCard) => void>();

/** Gives the ticket with which Add a place hands its venue back. */
export function useAddedVenue(onAdded: (venue: VenueCard) => void): string {
  const ticket = useId();
  const receive = useEffectEvent(onAdded);
  useEffect(() => {
    waiting.set(ticket, (venue) => receive(venue));
    return () => void waiting.delete(ticket);
  }, [ticket]);
  return ticket;
}

/** Nothing where no picker waits, as after a reload. */
export function pickerWaitingFor(ticket = ''): ((venue: VenueCard) => void) | undefined {
  return waiting.get(ticket);
}
