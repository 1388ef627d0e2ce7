import type { Position } from '../geo/position';
import { formatPosition } from '../units/angle';

export function createPositionMessage(boatName: string, anchor: Position): string {
  return `${boatName.trim() || 'Our boat'} is anchored at ${formatPosition(anchor)}.`;
}

/**
 * `anchor` is null unless the link is to this phone's running watch. `url` comes last, so that no
 * messaging app takes punctuation for a part of it.
 */
export function createLinkMessage(boatName: string, anchor: Position | null, url: string): string {
  if (!anchor) return `See where ${boatName} anchored: ${url}`;
  return `${createPositionMessage(boatName, anchor)}\nFollow the anchor watch: ${url}`;
}
