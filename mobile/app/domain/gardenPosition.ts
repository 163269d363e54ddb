import { SLOTS_PER_PAGE, type GardenPosition } from 'app/domain/card';

/** The 6,421 recognisable species fill 215 pages; the remainder lets a user leave gaps. */
export const MAX_GARDEN_PAGE_COUNT = 250;

interface PositionAllocator {
  /** Marks `position` as occupied. Returns false when it is invalid or already occupied. */
  readonly claimPosition: (position: GardenPosition) => boolean;
  readonly claimFirstFreePosition: () => GardenPosition;
}

function isIndexBelow(index: number, limit: number): boolean {
  return Number.isInteger(index) && index >= 0 && index < limit;
}

function getAbsoluteSlotIndex({ gardenPage, slot }: GardenPosition): number {
  return gardenPage * SLOTS_PER_PAGE + slot;
}

export function isValidPosition({ gardenPage, slot }: GardenPosition): boolean {
  return isIndexBelow(gardenPage, MAX_GARDEN_PAGE_COUNT) && isIndexBelow(slot, SLOTS_PER_PAGE);
}

export function createPositionAllocator(occupiedPositions: Iterable<GardenPosition>): PositionAllocator {
  const occupiedIndexes = new Set(Array.from(occupiedPositions, getAbsoluteSlotIndex));
  let searchIndex = 0;

  return {
    claimPosition: (position) => {
      const index = getAbsoluteSlotIndex(position);
      if (!isValidPosition(position) || occupiedIndexes.has(index)) return false;
      occupiedIndexes.add(index);
      return true;
    },
    claimFirstFreePosition: () => {
      while (occupiedIndexes.has(searchIndex)) searchIndex += 1;
      occupiedIndexes.add(searchIndex);
      return { gardenPage: Math.floor(searchIndex / SLOTS_PER_PAGE), slot: searchIndex % SLOTS_PER_PAGE };
    },
  };
}
