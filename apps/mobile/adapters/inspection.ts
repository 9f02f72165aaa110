export type InspectionAdapters = object;
