import type { OnProgress } from '@carb-diary/core/tasks/slices';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

/** In hundredths, so that a long job draws a hundred times at most. */
export function useProgress(): [share: number, onProgress: OnProgress] {
  const [share, setShare] = useState(0);
  return [share, useCallback((done) => setShare(Math.floor(done * 100) / 100), [])];
}

export type Job<Input, Output> = UseMutationResult<Output, Error, Input> & { share: number };

/** Long work with its progress. It goes on if the screen is left, and jobs take turns. */
export function useJob<Output, Input = void>(
  work: (input: Input, onProgress: OnProgress) => Promise<Output>,
): Job<Input, Output> {
  const [share, onProgress] = useProgress();
  const mutation = useMutation({
    scope: { id: 'transfer' },
    gcTime: 0,
    mutationFn: (input: Input) => {
      onProgress(0);
      return work(input, onProgress);
    },
  });
  return { ...mutation, share };
}
