import type { Calendar } from "@/domain/calendar";

import type { StoreContext } from "./app-store";

export function readCalendar({ repository }: StoreContext): Promise<Calendar> {
  return repository.calendar.read();
}
