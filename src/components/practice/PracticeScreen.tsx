import type { ReactNode } from "react";

const PracticeScreen = (): ReactNode => null;

export default PracticeScreen;
