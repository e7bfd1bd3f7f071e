import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

let typed = '';

/** Shares the search box in front with its screen's footer, without redrawing the screen at each letter. */
export function useShareTypedSearch(text: string): void {
  useFocusEffect(
    useCallback(() => {
      typed = text;
    }, [text]),
  );
}

export function typedSearch(): string {
  return typed;
}
