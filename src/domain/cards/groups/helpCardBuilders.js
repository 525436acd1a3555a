import { buildHelpCard } from '../buildHelpCard';

export const helpCardBuilders = { help: buildHelpCard };
