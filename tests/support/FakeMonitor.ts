import type { Monitor } from '@/services/device/monitors';

export class FakeMonitor implements Monitor {
  private readonly listeners = new Set<(value: boolean) => void>();
  private value = true;

  subscribe(onChange: (value: boolean) => void) {
    this.listeners.add(onChange);
    onChange(this.value);
    return () => void this.listeners.delete(onChange);
  }

  setValue(value: boolean) {
    this.value = value;
    this.listeners.forEach((listener) => listener(value));
  }
}
