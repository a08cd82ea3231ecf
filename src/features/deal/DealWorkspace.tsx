import { type ReactNode, useDeferredValue } from 'react';

import { FormContext } from '@/shared/lib/form/form';
import { Panes } from '@/shared/ui/layout/Panes';

import { type DealEditor, EditorContext } from './dealEditor';
import { LeaseFields } from './form/LeaseFields';
import { LoanFields } from './form/LoanFields';
import { MoreOptions } from './form/MoreOptions';
import { TradeAndTaxFields } from './form/TradeAndTaxFields';
import { DealResults } from './results/DealResults';
import { PaymentPanel } from './results/PaymentPanel';

interface Props {
  editor: DealEditor;
  aboveForm?: ReactNode;
  /** What can be done with the deal. It goes below the results. */
  children: ReactNode;
}

/** A deal's form with its live results. The calculators and Scenario Detail are built on it. */
export function DealWorkspace({ editor, aboveForm, children }: Props) {
  return (
    <EditorContext value={editor}>
      <FormContext value={editor.form}>
        <Panes
          answer={<PaymentPanel />}
          form={
            <>
              {aboveForm}
              {editor.type === 'loan' ? <LoanFields /> : <LeaseFields />}
              <Later>
                <TradeAndTaxFields />
                <MoreOptions />
              </Later>
            </>
          }
          results={
            <Later>
              <DealResults />
              {children}
            </Later>
          }
        />
      </FormContext>
    </EditorContext>
  );
}

/** Lets the first fields be drawn before what lies below them. */
const Later = ({ children }: { children: ReactNode }) => useDeferredValue(true, false) && children;
