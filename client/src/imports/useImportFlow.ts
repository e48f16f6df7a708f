import {
  IMPORT_LIMITS,
  IMPORTS_PATH,
  TOO_LARGE,
  type Answers,
  type Decision,
  type ImportPreview,
  type ImportRequest,
  type PastImport,
  type PreviewRequest,
} from '@sugarhouse/core/imports/protocol';
import { whyNotReady } from '@sugarhouse/core/imports/wording';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { strFromU8 } from 'fflate';
import { useEffect, useState } from 'react';
import { ApiError, readJson, type ApiClient } from '../api/apiClient';
import { useRuntime, useUnits } from '../state/hooks';
import { LONG_CALL_MS, PAST_IMPORTS_KEY } from './usePastImports';

const TYPING_PAUSE_MS = 500;
const MAX_NAME_LENGTH = 255;

interface ChosenFile {
  /** Becomes the import's id, so that a retry after a lost reply imports once. */
  id: string;
  fileName: string;
  content: string;
}

export interface FinishedImport extends PastImport {
  /** The latest season that it added to. */
  year: number;
}

export interface Answering {
  /** What a decision's field shows. It follows the user at once, ahead of the next preview. */
  answerTo: (decision: Decision) => string | null;
  answer: (decision: Decision, value: string) => void;
}

export interface ImportFlow extends Answering {
  fileName: string | undefined;
  /** Rejects with a message fit to show. */
  choose: (name: string, blob: Blob) => Promise<void>;
  reset: () => void;
  hasAnswers: boolean;
  /** The latest that has arrived. While `isUpdating`, it is from before the last answer. */
  preview: ImportPreview | undefined;
  isUpdating: boolean;
  error: { message: string; retry?: () => void } | null;
  /** Why the preview cannot be imported yet. */
  obstacle: string | null;
  canImport: boolean;
  runImport: () => void;
  isImporting: boolean;
  finished: FinishedImport | undefined;
}

const sendFile = <Reply>(
  api: ApiClient,
  path: string,
  request: PreviewRequest | ImportRequest,
): Promise<Reply> =>
  api.send(
    path,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(request),
      timeoutMs: LONG_CALL_MS,
    },
    readJson<Reply>,
  );

const hasStatus = (error: Error, ...statuses: number[]): boolean =>
  error instanceof ApiError && statuses.includes(error.status);

/** Choosing a file, answering its questions and importing it, for the phone and the planner. */
export function useImportFlow(): ImportFlow {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const system = useUnits();
  const [file, setFile] = useState<ChosenFile>();
  const [typed, setTyped] = useState<Answers>({});
  const [answers, setAnswers] = useState(typed);
  const [latest, setLatest] = useState<{ id: string; preview: ImportPreview }>();

  useEffect(() => {
    const pause = setTimeout(() => setAnswers(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);

  const importing = useMutation({
    async mutationFn({ fingerprint, seasons }: ImportPreview): Promise<FinishedImport> {
      await runtime.syncNow();
      const done = await sendFile<PastImport>(runtime.api, IMPORTS_PATH, {
        ...file!,
        answers,
        system,
        fingerprint,
      });
      return { ...done, year: Math.max(...seasons.map(({ year }) => year)) };
    },
    onError: (error) => void (hasStatus(error, 409) && previewing.refetch()),
    onSettled() {
      runtime.syncSoon();
      void queryClient.invalidateQueries({ queryKey: PAST_IMPORTS_KEY });
    },
  });

  const previewing = useQuery({
    queryKey: ['importPreview', file?.id, answers, system],
    async queryFn() {
      // The server can skip only the records that it has heard of.
      await runtime.syncNow();
      return sendFile<ImportPreview>(runtime.api, `${IMPORTS_PATH}/preview`, { ...file!, answers, system });
    },
    enabled: file !== undefined && !importing.isPending && !importing.isSuccess,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
  // The questions stay on the screen while the next preview is on its way, or has failed.
  if (file && previewing.data && latest?.preview !== previewing.data)
    setLatest({ id: file.id, preview: previewing.data });
  const preview = latest?.id === file?.id ? latest?.preview : undefined;

  function start(chosen?: ChosenFile): void {
    const none = {};
    importing.reset();
    setFile(chosen);
    setTyped(none);
    setAnswers(none);
  }

  const isUpdating = previewing.isFetching || typed !== answers;
  const obstacle = preview ? whyNotReady(preview) : null;
  const canImport = previewing.isSuccess && !isUpdating && obstacle === null;
  const failure = previewing.isFetching ? null : previewing.error;
  const retry = failure && !hasStatus(failure, 400, 413, 422) ? () => void previewing.refetch() : undefined;

  return {
    fileName: file?.fileName,
    async choose(name, blob) {
      if (blob.size > IMPORT_LIMITS.bytes) throw new Error(`${name} ${TOO_LARGE}`);
      const content = btoa(strFromU8(new Uint8Array(await blob.arrayBuffer()), true));
      start({ id: runtime.newId(), fileName: name.slice(-MAX_NAME_LENGTH), content });
    },
    reset: () => start(),
    answerTo({ id, options, answer }) {
      const isUsable = options.length === 0 || options.some(({ value }) => value === typed[id]);
      return (isUsable ? typed[id] : undefined) ?? answer;
    },
    answer({ id, options }, value) {
      if (importing.isPending) return;
      const next = { ...typed, [id]: value };
      importing.reset();
      setTyped(next);
      if (options.length > 0) setAnswers(next);
    },
    hasAnswers: Object.keys(typed).length > 0 && !importing.isSuccess,
    preview,
    isUpdating,
    error: failure ? { message: failure.message, retry } : importing.error,
    obstacle,
    canImport,
    runImport: () => void (canImport && !importing.isPending && importing.mutate(preview!)),
    isImporting: importing.isPending,
    finished: importing.data,
  };
}
