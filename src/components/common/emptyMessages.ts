import type { EmptyReason } from '../../services/filters';
import type { Message } from './Banner';

export const EMPTY_MESSAGES: Record<EmptyReason, Message> = {
  noAgencies: {
    icon: 'filter-off-outline',
    title: 'No agencies selected',
    hint: 'Choose at least one to see rentals.',
  },
  noMatches: {
    icon: 'filter-off-outline',
    title: 'No properties match your filters',
    hint: 'Widen them, or start again.',
  },
};
