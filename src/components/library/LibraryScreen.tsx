import type { ReactNode } from "react";

const LibraryScreen = (): ReactNode => null;

export default LibraryScreen;
