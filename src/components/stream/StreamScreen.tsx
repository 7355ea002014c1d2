import type { ReactNode } from "react";

const StreamScreen = (): ReactNode => null;

export default StreamScreen;
