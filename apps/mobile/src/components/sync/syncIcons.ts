import CalendarSync from "lucide-react-native/icons/calendar-sync";
import ListTodo from "lucide-react-native/icons/list-todo";

export const SYNC_ICONS = { calendar: CalendarSync, reminders: ListTodo };
