import type { Person } from '@food/core';
import type { ReactElement } from 'react';
import { Avatar, Button, Card, ListRow } from '@/components/shared';

interface Props {
  person: Person;
  action: string;
  lift: (person: Person) => Promise<void>;
}

/** A blocked or suspended diner, whose profile does not open. */
export function BarredPerson({ person, action, lift }: Props): ReactElement {
  return (
    <Card padded={false} className="px-3 py-1">
      <ListRow
        title={person.displayName}
        hint={`@${person.handle}`}
        leading={<Avatar person={person} size={48} />}
        aside={
          <Button
            size="small"
            variant="secondary"
            label={action}
            aria-label={`${action} @${person.handle}`}
            onPress={() => void lift(person)}
          />
        }
      />
    </Card>
  );
}
