import { useState } from "react";

const COLLAPSED_LINE_COUNT = 6;
// Both limits lie above what the collapsed lines hold, so expanding always reveals more text.
const MAX_UNCOLLAPSED_LENGTH = 450;
const MAX_UNCOLLAPSED_LINE_COUNT = 8;

interface CollapsedText {
  numberOfLines: number | undefined;
  /** The control that expands or collapses the text; null when the text is short. */
  toggle: { label: string; onPress: () => void } | null;
}

export function useCollapsedText(text: string): CollapsedText {
  // The text is stored instead of a flag, because a list reuses a row's state for other records.
  const [expandedText, setExpandedText] = useState<string | null>(null);
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH || text.split("\n").length > MAX_UNCOLLAPSED_LINE_COUNT;

  if (!isLong) {
    return { numberOfLines: undefined, toggle: null };
  }
  if (expandedText === text) {
    return {
      numberOfLines: undefined,
      toggle: { label: "Show less", onPress: () => setExpandedText(null) },
    };
  }
  return {
    numberOfLines: COLLAPSED_LINE_COUNT,
    toggle: { label: "Show more", onPress: () => setExpandedText(text) },
  };
}
