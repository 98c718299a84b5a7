const { withPlugins } = require("expo/config-plugins");

module.exports = (config) =>
  withPlugins(config, [
    [
      "expo-calendar",
      {
        calendarPermission:
          "Shuttertick keeps your tasks in step with the calendars that you choose.",
        remindersPermission:
          "Shuttertick keeps your tasks in step with the reminders list that you choose.",
      },
    ],
  ]);
