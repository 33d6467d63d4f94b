import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import type { Scan } from '@/core';
import { useTranslation, useWording } from '@/i18n';
import { useServices } from '@/services';
import { Button, goBack, IconButton, Screen, Snackbar, useAfterPaint, useTheme, VerdictBanner } from '@/ui';
import { Corrections } from './corrections';
import { Evidence } from './evidence';
import { MatchList } from './match-list';
import { NextStep } from './next-step';
import { ProductHeading } from './product-heading';
import { Provenance } from './provenance';
import { ResultNotices } from './result-notices';

/** The catalogue said nothing about the product, so asking again may help. */
const FAILED_LOOKUPS: readonly string[] = ['couldNotAsk', 'busy', 'badReply'];

/** The verdict is painted first, and what stands around it a moment later. */
function AfterVerdict({ children }: { children: ReactNode }): ReactNode {
  return useAfterPaint(true, false) && children;
}

export const ResultView = memo(function ResultView({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const wording = useWording();
  const focused = useIsFocused();
  const { history, barcodes } = useServices();
  const [message, setMessage] = useState<string | null>(null);
  const [lookingUp, setLookingUp] = useState(false);
  const { analysis } = scan;
  const colors = theme.verdict[analysis.verdict];
  const onDarkGround = theme.scheme === 'dark' ? analysis.verdict !== 'caution' : analysis.verdict === 'contains';

  async function report(write: Promise<boolean>): Promise<boolean> {
    const written = await write;
    setMessage(written ? null : t('common.changeNotSaved'));
    return written;
  }

  async function remove(): Promise<void> {
    if (await report(history.remove(scan.id))) goBack('/history');
  }

  async function lookUpAgain(): Promise<void> {
    setLookingUp(true);
    await barcodes.lookUpAgain(scan.id);
    setLookingUp(false);
    const latest = history.store.getState().scans.find(({ id }) => id === scan.id);
    if (latest && FAILED_LOOKUPS.includes(latest.analysis.reason)) setMessage(t('result.stillNoAnswer'));
  }

  const toolbar = (
    <AfterVerdict>
      <IconButton icon="back" label={t('common.back')} color={colors.text} onPress={() => goBack('/history')} />
      <IconButton
        icon="star"
        label={t('result.star')}
        color={colors.text}
        checked={scan.starred}
        onPress={() => void report(history.update(scan.id, { starred: !scan.starred }))}
      />
    </AfterVerdict>
  );
  const banner = (
    <VerdictBanner
      verdict={analysis.verdict}
      title={wording.title(analysis)}
      reason={wording.reason(analysis)}
      advice={wording.advice(analysis)}
      toolbar={toolbar}
    />
  );

  return (
    <Screen
      banner={banner}
      topColor={colors.ground}
      footer={
        <AfterVerdict>
          <NextStep scan={scan} />
        </AfterVerdict>
      }
      overlay={<Snackbar message={message} onExpire={() => setMessage(null)} />}
    >
      {focused && <StatusBar style={onDarkGround ? 'light' : 'dark'} />}
      <AfterVerdict>
        <ProductHeading scan={scan} />
        <ResultNotices scan={scan} report={report} />
        {FAILED_LOOKUPS.includes(analysis.reason) && (
          <Button
            label={t('result.lookUpAgain')}
            icon="refresh"
            variant="secondary"
            busy={lookingUp}
            onPress={() => void lookUpAgain()}
          />
        )}
        <Evidence scan={scan} />
        <MatchList analysis={analysis} />
        <Provenance scan={scan} />
        <Corrections scan={scan} report={report} />
        <Button label={t('common.delete')} icon="trash" variant="danger" onPress={() => void remove()} />
      </AfterVerdict>
    </Screen>
  );
});
