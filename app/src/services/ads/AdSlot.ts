export interface AdSlotProps {
  /** False unless the user has agreed to personalized ads. */
  isPersonalized: boolean;
}
