export interface HapticsService {
  triggerTap(): void;
  triggerSuccess(): void;
}
