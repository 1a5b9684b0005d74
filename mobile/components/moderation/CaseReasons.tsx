import { api, type ReportedItem } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { afterOverlays, ConfirmDialog, LinkButton, Notice, Text } from '@/components/shared';
import { write } from '@/lib/api';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';

type Report = ReportedItem['reports'][number];

async function dismissAll({ id }: Report): Promise<void> {
  const result = await write(api.dismissReporter, { params: { id } });
  if (result.ok) showToast(t('moderation.reporter.done', { count: result.answer.dismissed }));
}

function DismissReporter({ report }: { report: Report }): ReactElement {
  const [asking, setAsking] = useState(false);
  const count = report.openByReporter;
  return (
    <>
      <LinkButton
        label={t('moderation.reporter.action', { count })}
        onPress={() => setAsking(true)}
        className="self-start"
      />
      <ConfirmDialog
        visible={asking}
        onClose={() => setAsking(false)}
        title={t('moderation.reporter.question', { count })}
        message={t('moderation.reporter.effect')}
        confirmLabel={t('moderation.reporter.confirm')}
        onConfirm={() => {
          setAsking(false);
          afterOverlays(() => void dismissAll(report));
        }}
      />
    </>
  );
}

function summaryOf({ held, reportCount, countedReports }: ReportedItem): string {
  const uncounted = reportCount - countedReports;
  if (!held && reportCount === 0) return t('moderation.case.reportersGone');
  return joinFacts(
    held && t('moderation.case.held'),
    reportCount > 0 && t('moderation.case.reports', { count: reportCount }),
    uncounted > 0 && t('moderation.case.uncounted', { count: uncounted }),
  );
}

/** Why an item waits. A reporter with more open reports has a line of their own, to dismiss them all. */
export function CaseReasons({ item }: { item: ReportedItem }): ReactElement {
  const busy = item.reports.filter(({ openByReporter }) => !item.own && openByReporter > 1);
  const reasons = item.reports.filter((one) => !busy.includes(one)).map(({ reason }) => reason);
  const lines = [...new Set(reasons)].map((reason) => {
    const count = reasons.filter((other) => other === reason).length;
    return count > 1 ? t('moderation.case.repeated', { reason, count }) : reason;
  });
  const said = (line: string): ReactElement => (
    <Text key={line} selectable tone="ember-deep">
      {line}
    </Text>
  );
  return (
    <Notice tone="peach">
      <Text variant="label" tone="ember-deep">
        {summaryOf(item)}
      </Text>
      {lines.map(said)}
      {busy.map((report) => (
        <View key={report.id}>
          {said(report.reason)}
          <DismissReporter report={report} />
        </View>
      ))}
    </Notice>
  );
}
