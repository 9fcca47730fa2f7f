import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getPlatform } from '../../../platform/platform';
import { ApiError, hasErrorCode, isTransientError } from '../../../shared/api/apiError';
import { createId } from '../../../shared/api/createId';
import type { Schema } from '../../../shared/api/schema';
import { isCodeLocked } from '../getCodeErrorMessage';
import { type CodeRequest, getDeadline, requestCode, verifyCode } from '../services/authApi';
import { codeLength, readCodeInput } from '../smsCode';

export interface CodeVerificationOptions {
  request: CodeRequest;
  purpose: Schema<'CodePurpose'>;
  /** Receives the session of a sign-in, and nothing for an account deletion. */
  onVerified: (session: Schema<'Session'> | undefined) => unknown;
  onError?: (error: unknown) => void;
}

/** The state of code entry: a full code is verified at once, and a new one can be requested. */
export function useCodeVerification({
  request,
  purpose,
  onVerified,
  onError,
}: CodeVerificationOptions) {
  const [code, setCode] = useState('');
  const [resendAt, setResendAt] = useState(request.resendAt);

  function postponeResend(error: unknown) {
    if (error instanceof ApiError && error.details.retryAfterSeconds !== undefined) {
      setResendAt(getDeadline(error.details.retryAfterSeconds));
    }
  }

  const verification = useMutation({
    mutationFn: verifyCode,
    onSuccess: (session) => onVerified(session),
    onError(error) {
      getPlatform().haptics.playEffect('error');
      postponeResend(error);
      onError?.(error);
    },
  });

  const resend = useMutation({
    mutationFn: () => requestCode(request.phone, purpose),
    onSuccess(newRequest) {
      setResendAt(newRequest.resendAt);
      setCode('');
      verification.reset();
    },
    onError: postponeResend,
  });

  const { error } = verification;
  const needsNewCode = isCodeLocked(error) || hasErrorCode(error, 'codeExpired');
  const isCodeRefused = error instanceof ApiError && !isTransientError(error);

  function changeText(text: string) {
    const newCode = readCodeInput(code, text);
    if (verification.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    resend.reset();
    verification.reset();
    if (newCode.length === codeLength) {
      verification.mutate({ phone: request.phone, purpose, code: newCode, requestId: createId() });
    }
  }

  return {
    code,
    changeText,
    error: resend.error ?? error,
    isCodeRefused,
    needsNewCode,
    isVerifying: verification.isPending,
    /** Set if the code got no verdict. It repeats the `requestId`, so it costs no extra try. */
    retry:
      verification.isError && !isCodeRefused
        ? () => verification.mutate(verification.variables)
        : undefined,
    resend,
    resendAt,
  };
}
