export const providerFields = {};

/** Groups of settings that must be set all together or not at all. */
export const PROVIDER_SETTING_GROUPS: string[][] = [];
