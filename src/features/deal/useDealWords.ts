import type { TFunction } from 'i18next';
import { useMemo } from 'react';

import type { DealReading } from '@/shared/domain/deal/dealEntries';
import type { DealProblem } from '@/shared/domain/deal/evaluate';
import {
  type Deal,
  type DealInput,
  type DealNumber,
  type DealType,
  withDefaults,
} from '@/shared/domain/deal/fields';
import { tradeEquity } from '@/shared/domain/deal/trade';
import type { Formats } from '@/shared/lib/format/formats';
import { useFormats } from '@/shared/lib/format/useFormats';
import { useT } from '@/shared/lib/i18n/useT';

function dealWords(t: TFunction, formats: Formats) {
  const label = (type: DealType, name: DealNumber): string =>
    type === 'lease' && (name === 'price' || name === 'downPayment')
      ? t(`deal.leaseFields.${name}`)
      : t(`deal.fields.${name}`);

  const list = (items: string[]): string =>
    items.length > 1
      ? t('common.and', { first: items.slice(0, -1).join(', '), last: items.at(-1) })
      : items.join();

  const fields = (type: DealType, names: DealNumber[]) =>
    list(names.map((name) => label(type, name)));

  function problem(deal: Deal, cause: DealProblem): { title: string; message: string } {
    const money = (amount: number) => formats.money(amount, deal.currency);
    const title = t(`deal.problems.${cause.problem}.title`);
    if (cause.problem === 'nothingToFinance')
      return { title, message: t('deal.problems.nothingToFinance.message') };
    if (cause.problem === 'finalPaymentTooHigh') {
      return {
        title,
        message: t('deal.problems.finalPaymentTooHigh.message', {
          amount: money(cause.amountFinanced),
        }),
      };
    }
    const reductions = (['downPayment', 'rebates', 'equity'] as const)
      .filter((name) => (name === 'equity' ? tradeEquity(deal) : deal[name]) > 0)
      .map((name) => t(`deal.problems.residualTooHigh.${name}`));
    const message = t('deal.problems.residualTooHigh.message', {
      residual: money(cause.residual),
      cap: money(cause.adjustedCapCost),
    });
    const lowered = t('deal.problems.residualTooHigh.loweredBy', { reductions: list(reductions) });
    return { title, message: reductions.length ? `${message} ${lowered}` : message };
  }

  return {
    label,
    list,
    fields,
    problem,

    hint(type: DealType, name: DealNumber): string | undefined {
      const hint = t([`deal.${type}Hints.${name}`, `deal.hints.${name}`], { defaultValue: '' });
      return hint || undefined;
    },

    paymentLabel: ({ frequency }: DealInput) => t(`deal.payment.${frequency ?? 'monthly'}`),

    /** Such as "$483.32 a month". */
    perPayment: (amount: number, { currency, frequency }: DealInput) =>
      t(`deal.perPayment.${frequency ?? 'monthly'}`, { amount: formats.money(amount, currency) }),

    /** Such as "Loan · 60 months · 5.90% APR". */
    outline(input: DealInput): string {
      const { type, termMonths, rateInput, moneyFactor, aprPct } = withDefaults(input);
      const rate =
        type === 'lease' && rateInput === 'mf'
          ? t('deal.asMoneyFactor', { rate: formats.moneyFactor(moneyFactor) })
          : t('deal.asApr', { rate: formats.percent(aprPct, 3) });
      return [t(`deal.types.${type}`), t('common.months', { count: termMonths }), rate].join(' · ');
    },

    /** Why there is no result, in a few words. */
    obstacle({ input, invalid, evaluation }: DealReading): string | undefined {
      switch (evaluation.status) {
        case 'invalid':
          return t('deal.check', { fields: fields(input.type, invalid) });
        case 'incomplete':
          return t('deal.stillNeeded', { fields: fields(input.type, evaluation.missing) });
        case 'impossible':
          return problem(evaluation.deal, evaluation).title;
        case 'ready':
          return undefined;
      }
    },
  };
}

/** The phrases that several screens use to speak of a deal. */
export function useDealWords() {
  const t = useT();
  const formats = useFormats();
  return useMemo(() => dealWords(t, formats), [t, formats]);
}
