import type { Command, CommandRequest } from '@vakta/core';
import { useCallback, useState } from 'react';
import type { ApiErrorCode } from '../api/apiError';
import type { ApiResult } from '../api/sendRequest';
import { executeCommand } from '../tasks/commands/executeCommand';
import { useRuntime } from './useRuntime';
import { useSystemStatus } from './useSystemStatus';
import { useToast } from './useToast';

interface CommandOptions {
  /** The errors that the caller presents itself. Every other error shows a toast. */
  handledErrors?: ApiErrorCode[] | 'all';
}

/** Sends commands to the screen's system. `pendingRequest` is the newest one, until it ends. */
export function useCommand() {
  const runtime = useRuntime();
  const systemId = useSystemStatus().system.id;
  const { showError } = useToast();
  const [pendingRequest, setPendingRequest] = useState<CommandRequest | null>(null);

  const sendCommand = useCallback(
    async (
      request: CommandRequest,
      { handledErrors = [] }: CommandOptions = {},
    ): Promise<ApiResult<Command>> => {
      setPendingRequest(request);
      const result = await executeCommand(runtime, systemId, request);
      setPendingRequest((newestRequest) => (newestRequest === request ? null : newestRequest));
      if (result.error && handledErrors !== 'all' && !handledErrors.includes(result.error.code)) {
        showError(result.error);
      }
      return result;
    },
    [runtime, systemId, showError],
  );

  return { sendCommand, pendingRequest, isPending: pendingRequest !== null };
}
