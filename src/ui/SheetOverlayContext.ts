import { createContext, type ReactNode } from 'react';

/** Content that an open sheet draws over itself, because a sheet covers every view of the app. */
export const SheetOverlayContext = createContext<ReactNode>(null);
