export const articles = {
  articles: {
    forecast: {
      title: 'How the forecast works',
      summary: 'Solunar periods and the bite score',
      lead: 'Solunar theory says that fish feed hardest when the moon is overhead, underfoot, rising or setting.',
    },
    privacy: {
      title: 'Privacy',
      summary: 'Your spots stay secret',
      lead: 'Your spots stay secret. We never see your journal.',
    },
    credits: {
      title: 'Credits',
      summary: 'The work Moonwake is built on',
      lead: 'Moonwake is built on the work of others.',
    },
    sections: {
      major: {
        title: 'Major periods',
        text: 'Two hours, centered on the moment the moon is highest overhead or directly underfoot. Most days have two.',
      },
      minor: {
        title: 'Minor periods',
        text: 'One hour, centered on moonrise or moonset. All periods come about 50 minutes later each day.',
      },
      score: {
        title: 'The bite score',
        text: 'Up to 40 points for being near a full or new moon. Add 30 if a major period comes within an hour of sunrise or sunset, 15 if a minor one does, and up to 15 for periods in daylight.\n\nUnder 30 is Poor, then Fair, Good from 55 and Excellent from 75. Many places never reach Excellent, so compare days with each other in the Calendar.',
      },
      windows: {
        title: 'Best windows',
        text: 'A major period starts with three fish and a minor with two. Each earns one more near sunrise or sunset, and one more near a full or new moon.',
      },
      guide: {
        title: 'A guide, not a promise',
        text: 'Solunar theory is angling tradition, not settled science, and the forecast knows nothing about weather, water or season. Log your trips, the slow ones too, and Insights will show whether it holds for you.',
      },
      journal: {
        title: 'Your journal',
        text: 'Trips, catches, spots and photos are stored on this device. Moonwake has no account, server, ads or analytics, and its developer collects nothing.',
      },
      position: {
        title: 'Your position',
        text: 'With your permission, it is read when the app opens, when you return after an hour, and when you ask for it. It is never tracked in the background. Forecasts are worked out on the device.',
      },
      photos: {
        title: 'Photos',
        text: 'Moonwake keeps its own smaller copy of each photo you add, without the location tags of the original.',
      },
      maps: {
        title: 'Maps',
        text: 'Detailed maps come from Mapbox. When one loads, Mapbox receives your IP address, the area you are viewing, and a usage event with an identifier and your device model. Mapbox’s location telemetry is switched off, and your pins and notes are never sent. The grid map is drawn on the device.',
      },
      systemBackup: {
        title: 'Your phone’s own backup',
        text: 'If iCloud or Google backup is on, your phone may include Moonwake’s data in it. Android skips apps with more than 25 MB, so export a backup file as well.',
      },
      backupFile: {
        title: 'Backup files',
        text: 'A backup file holds your whole journal, with exact coordinates, and is not encrypted. It goes only where you share it.',
      },
      astronomy: {
        title: 'Sun and moon',
        text: 'Positions come from SunCalc by Volodymyr Agafonkin. Time zones come from the IANA database, through Moment Timezone.',
      },
      mapData: {
        title: 'Maps',
        text: 'Map tiles © Mapbox. Map data © OpenStreetMap contributors. The offline map’s coastlines are from Natural Earth.',
      },
      design: {
        title: 'Type and icons',
        text: 'DM Sans and Inter, under the SIL Open Font License. Material Design Icons by Pictogrammers, under the Apache License 2.0.',
      },
      software: {
        title: 'Open source',
        text: 'React Native, Expo, React Navigation, Redux and many smaller libraries. Thank you to everyone who maintains them.',
      },
    },
  },
};
