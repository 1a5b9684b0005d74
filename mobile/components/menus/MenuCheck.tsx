import { api, type MenuPreview } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { capitalised, listed } from '@/components/match/words';
import {
  Button,
  Card,
  FormProblem,
  Icon,
  IconButton,
  leaveSaved,
  LinkButton,
  Notice,
  Screen,
  Text,
  ToggleRow,
  Touch,
} from '@/components/shared';
import { useWrite } from '@/lib/api';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { showToast } from '@/stores/toast';
import { GroupedList } from './GroupedList';
import { bySection } from './groups';
import { priceText } from './price';

type ReadDish = MenuPreview['dishes'][number];

const LINES_AT_A_TIME = 30;
const NAMED_ABSENT = 8;

function changeWords({ changes }: ReadDish): string | null {
  if (changes === null) return null;
  if (changes.length === 0) return t('owners.menu.unchanged');
  if (changes.includes('offMenu')) return t('owners.menu.returns');
  const facts = changes.flatMap((fact) =>
    fact === 'offMenu' ? [] : t(`owners.menu.fact.${fact}`),
  );
  return t('owners.menu.changes', { count: facts.length, facts: listed(facts) });
}

interface RowProps {
  dish: ReadDish;
  currency: string | null;
  checked: boolean;
  onPress: () => void;
}

function DishChoice({ dish, currency, checked, onPress }: RowProps): ReactElement {
  const flags = dish.dietary.filter(
    (flag) => flag !== 'vegetarian' || !dish.dietary.includes('vegan'),
  );
  const facts = joinFacts(dish.description, ...flags.map((flag) => t(`common.dietary.${flag}`)));
  const change = changeWords(dish);
  return (
    <Touch
      role="checkbox"
      aria-checked={checked}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2.5 py-1"
    >
      <Icon name={checked ? 'check-square' : 'square'} tone={checked ? 'brand' : 'ink-muted'} />
      <View className="flex-1">
        <Text variant="label" tone={checked ? 'ink' : 'ink-muted'}>
          {dish.name}
        </Text>
        {facts !== '' && <Text variant="caption">{facts}</Text>}
        {change && <Text variant="caption">{change}</Text>}
      </View>
      <Text tone={dish.price === null ? 'ink-muted' : undefined} className="max-w-[40%]">
        {priceText(dish.price, currency) ?? t('owners.menu.noPrice')}
      </Text>
    </Touch>
  );
}

function LeftOut({ lines }: { lines: string[] }): ReactElement {
  const [shown, setShown] = useState(LINES_AT_A_TIME);
  return (
    <Card className="gap-1.5">
      <Text variant="section">{t('owners.menu.leftOut', { count: lines.length })}</Text>
      {lines.slice(0, shown).map((line, at) => (
        <Text key={at} variant="caption">
          {t('owners.menu.line', { line })}
        </Text>
      ))}
      {shown < lines.length && (
        <LinkButton
          label={t('owners.menu.moreLines')}
          onPress={() => setShown(shown + LINES_AT_A_TIME)}
        />
      )}
    </Card>
  );
}

/** Such as "Add 57 dishes, update 1". */
function saveWords(added: number, updated: number, takenOff: number): string {
  const steps = Object.entries({ add: added, update: updated, takeOff: takenOff })
    .filter(([, count]) => count > 0)
    .map(([step, count], at) =>
      t(`owners.menu.step.${step as 'add' | 'update' | 'takeOff'}`, {
        amount: at === 0 ? t('owners.manage.dishCount', { count }) : count,
      }),
    );
  return steps.length > 0 ? capitalised(steps.join(', ')) : t('owners.menu.save');
}

interface Props {
  venueId: string;
  preview: MenuPreview;
  onChangeSource: () => void;
}

/** The second step: what was read, to tick and save. */
export function MenuCheck({ venueId, preview, onChangeSource }: Props): ReactElement {
  const nav = useNav();
  const save = useWrite(api.saveMenu, { errors: 'form' });
  const [unticked, setUnticked] = useState<ReadDish[]>([]);
  const [takesOff, setTakesOff] = useState(false);
  const { dishes, leftOut, absent, currency } = preview;
  const chosen = dishes.filter((dish) => !unticked.includes(dish));
  const takeOff = takesOff ? absent.map(({ id }) => id) : [];
  const sections = new Set(dishes.flatMap(({ section }) => section ?? [])).size;
  const absentNames = absent.slice(0, NAMED_ABSENT).map(({ name }) => name);
  if (absent.length > NAMED_ABSENT) {
    absentNames.push(t('owners.menu.more', { count: absent.length - NAMED_ABSENT }));
  }

  const submit = async (): Promise<void> => {
    const { ok } = await save.run({ params: { id: venueId }, body: { dishes: chosen, takeOff } });
    if (!ok) return;
    showToast(t('owners.menu.saved'));
    leaveSaved(nav);
  };

  return (
    <Screen
      title={t('owners.menu.title')}
      scroll={false}
      action={<IconButton icon="edit-3" label={t('owners.menu.change')} onPress={onChangeSource} />}
      footer={
        <>
          <FormProblem form={{ problem: save.error?.message }} />
          <Button
            label={saveWords(
              chosen.filter(({ changes }) => changes === null).length,
              chosen.filter(({ changes }) => changes?.length).length,
              takeOff.length,
            )}
            disabled={chosen.length === 0}
            busy={save.pending}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <GroupedList
        groups={bySection(dishes)}
        keyOf={({ name }) => name}
        header={
          <Notice>
            {t(sections > 0 ? 'owners.menu.foundInSections' : 'owners.menu.found', {
              dishes: t('owners.manage.dishCount', { count: dishes.length }),
              sections: t('owners.menu.sections', { count: sections }),
            })}
          </Notice>
        }
        renderItem={(dish) => {
          const others = unticked.filter((other) => other !== dish);
          const checked = others.length === unticked.length;
          return (
            <DishChoice
              dish={dish}
              currency={currency}
              checked={checked}
              onPress={() => setUnticked(checked ? [...others, dish] : others)}
            />
          );
        }}
        footer={
          <View className="gap-3">
            {leftOut.length > 0 && <LeftOut lines={leftOut} />}
            {absent.length > 0 && (
              <Card padded={false} className="px-4 py-1">
                <ToggleRow
                  label={t('owners.menu.absent', { count: absent.length })}
                  hint={t('owners.menu.absentHint', { names: listed(absentNames) })}
                  value={takesOff}
                  onChange={setTakesOff}
                />
              </Card>
            )}
          </View>
        }
      />
    </Screen>
  );
}
