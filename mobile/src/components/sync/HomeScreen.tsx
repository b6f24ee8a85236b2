// Only a browser needs these.
import type { ReactElement } from 'react';

export const HomeScreenRow = (): ReactElement | null => null;

export const HomeScreenOffer = (): ReactElement | null => null;
