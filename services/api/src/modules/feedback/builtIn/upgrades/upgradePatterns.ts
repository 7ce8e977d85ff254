export const UPGRADE_PATTERNS = { A1: [], A2: [], B1: [], B2: [], C1: [], C2: [] };
