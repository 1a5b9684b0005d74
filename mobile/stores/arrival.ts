import { create } from 'zustand';

/** The link that opens once its visitor is signed in. */
export const useArrival = create<{ link: string }>(() => ({ link: '' }));
