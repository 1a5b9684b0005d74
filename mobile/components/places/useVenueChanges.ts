import type { VenueChanges, VenueDetail } from '@food/core';
import { useState } from 'react';
import { useEditForm, type Form } from '@/components/shared/Form';
import type { ApiError } from '@/lib/api/error';
import { bodyOfForm, formOfVenue, type VenueForm } from './venue-form';
import { readTypedWeek, typedWeekOf, type TypedWeek } from './week-form';

export interface FactsForm extends Pick<
  VenueDetail,
  'wheelchair' | 'outdoorSeating' | 'priceBand'
> {
  phone: string;
  website: string;
  week: TypedWeek;
}

interface VenueEdit {
  details: Form<VenueForm>;
  facts: Form<FactsForm>;
  dirty: boolean;
  /** What is wrong with the week, once saving was tried. */
  problem: string | undefined;
  /** Only what differs from the venue, so that saving vouches for nothing else; null if the week is wrong. */
  changes: (details: VenueForm) => VenueChanges | null;
}

function differences<Values extends object>(stored: Values, values: Values): Partial<Values> {
  const changed = Object.entries(values).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(Reflect.get(stored, key)),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}

function factsOf(venue: VenueDetail): FactsForm {
  const { wheelchair, outdoorSeating } = venue;
  return {
    wheelchair,
    outdoorSeating,
    priceBand: venue.factSources.priceBand === 'diner' ? null : venue.priceBand,
    phone: venue.phone ?? '',
    website: venue.website ?? '',
    week: typedWeekOf(venue.week),
  };
}

/** The form behind Edit place and Suggest a change. */
export function useVenueChanges(venue: VenueDetail, refusal: ApiError | null): VenueEdit {
  const details = useEditForm(formOfVenue(venue), refusal);
  const facts = useEditForm(factsOf(venue), refusal);
  const [tried, setTried] = useState(false);
  const { hours, problem } = readTypedWeek(facts.values.week);

  const changes: VenueEdit['changes'] = (values) => {
    setTried(true);
    if (problem) return null;
    const { week, ...stated } = differences(factsOf(venue), facts.values);
    const changed = differences(bodyOfForm(formOfVenue(venue)), bodyOfForm(values));
    const { lat, lon, pinRough, city, cityId, country } = values;
    return {
      ...changed,
      ...(('lat' in changed || 'lon' in changed) && { lat, lon, pinRough }),
      ...(('city' in changed || 'country' in changed) && { city, cityId, country }),
      ...stated,
      ...(week && { hours }),
    };
  };
  return {
    details,
    facts,
    dirty: details.dirty || facts.dirty,
    problem: tried ? problem : undefined,
    changes,
  };
}
