import { create } from 'zustand';

/** Whether the browser holds a newer app than the one that is running. */
export const useNewVersion = create(() => ({ isReady: false }));
