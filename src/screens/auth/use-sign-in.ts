import { useCallback, useEffect, useRef, useState } from 'react';
import { useDependencies } from '../../hooks/use-dependencies';
import { useRootNavigation } from '../../hooks/use-root-navigation';
import { useStoreDispatch } from '../../redux/store-hooks';
import {
  beginSignIn,
  countScansLostTo,
  revokeSession,
  startSession,
} from '../../redux/thunks/authentication';
import {
  exchangeCallback,
  type SignInFailure,
} from '../../services/auth/exchange-callback';
import {
  isCallbackUrl,
  type SignInTransaction,
} from '../../services/auth/sign-in-transaction';
import type { Session } from '../../services/storage/stored-schemas';

type SignInStep =
  | { name: 'opening' | 'finishing' }
  | { name: 'browsing'; transaction: SignInTransaction }
  | { name: 'confirmingSwitch'; session: Session; lostScanCount: number }
  | { name: 'failed'; failure: SignInFailure };

const INCOMPLETE_STEP: SignInStep = { name: 'failed', failure: 'incomplete' };

export function useSignIn(institutionId: string) {
  const { residentApi } = useDependencies();
  const dispatch = useStoreDispatch();
  const navigation = useRootNavigation();
  const [step, setStep] = useState<SignInStep>({ name: 'opening' });
  // Lets a repeated browser event or a late response detect that its step has ended.
  const activeStep = useRef<SignInStep>(null);

  const enterStep = useCallback((nextStep: SignInStep) => {
    activeStep.current = nextStep;
    setStep(nextStep);
    return nextStep;
  }, []);

  const openSignInPage = useCallback(async () => {
    const openingStep = enterStep({ name: 'opening' });
    const transaction = await dispatch(beginSignIn(institutionId));
    if (activeStep.current === openingStep) {
      enterStep(
        transaction ? { name: 'browsing', transaction } : INCOMPLETE_STEP,
      );
    }
  }, [dispatch, enterStep, institutionId]);

  useEffect(() => {
    void openSignInPage();
    return () => {
      activeStep.current = null;
    };
  }, [openSignInPage]);

  function acceptSession(session: Session) {
    navigation.goBack();
    dispatch(startSession(session));
  }

  async function finishSignIn(
    transaction: SignInTransaction,
    callbackUrl: string,
  ) {
    const finishingStep = enterStep({ name: 'finishing' });
    const result = await exchangeCallback(
      residentApi,
      transaction,
      callbackUrl,
    );
    if ('failure' in result) {
      enterStep({ name: 'failed', failure: result.failure });
      return;
    }

    const { session } = result;
    const lostScanCount = dispatch(countScansLostTo(session));
    if (activeStep.current !== finishingStep) {
      dispatch(revokeSession(session));
    } else if (lostScanCount > 0) {
      enterStep({ name: 'confirmingSwitch', session, lostScanCount });
    } else {
      acceptSession(session);
    }
  }

  /** Returns whether the browser may load `url`. */
  function handleNavigation(url: string): boolean {
    const currentStep = activeStep.current;
    if (currentStep?.name !== 'browsing') {
      return false;
    }
    if (isCallbackUrl(url, currentStep.transaction)) {
      void finishSignIn(currentStep.transaction, url);
      return false;
    }
    return true;
  }

  /** Has no effect after the callback, whose cancelled load the browser may report as an error. */
  function closeBrowser() {
    if (activeStep.current?.name === 'browsing') {
      enterStep(INCOMPLETE_STEP);
    }
  }

  function rejectSession(session: Session) {
    dispatch(revokeSession(session));
    enterStep(INCOMPLETE_STEP);
  }

  return {
    step,
    openSignInPage,
    handleNavigation,
    closeBrowser,
    acceptSession,
    rejectSession,
  };
}
