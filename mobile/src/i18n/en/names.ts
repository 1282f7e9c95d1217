export const names = {
  mode: { in_person: 'In person', online: 'Online', both: 'In person or online' },
  skill: { speaking: 'Speaking', writing: 'Writing', listening: 'Listening', reading: 'Reading' },
  level: {
    A0: 'Complete beginner', A1: 'Beginner', A2: 'Elementary', B1: 'Intermediate', B2: 'Upper intermediate', C1: 'Advanced', C2: 'Proficient',
  },
  levelSource: { beginner: 'Starting out', self_assessed: 'Self-assessed', tested: 'Tested', none: 'Level not set' },
  status: { pending: 'Pending approval', active: 'Active', rejected: 'Rejected', suspended: 'Suspended', deleted: 'Deleted' },
  weekday: {
    monday: 'Monday', tuesday: 'Tuesday', wednesday: 'Wednesday', thursday: 'Thursday', friday: 'Friday', saturday: 'Saturday', sunday: 'Sunday',
  },
  weekdayShort: { monday: 'Mon', tuesday: 'Tue', wednesday: 'Wed', thursday: 'Thu', friday: 'Fri', saturday: 'Sat', sunday: 'Sun' },
  dayPart: { morning: 'Morning', afternoon: 'Afternoon', evening: 'Evening' },
  dayPartHours: { morning: '7–12', afternoon: '12–17', evening: '17–22' },
  interest: {
    music: 'Music', travel: 'Travel', films: 'Films', cooking: 'Cooking', sport: 'Sport', reading: 'Books', games: 'Games', hiking: 'Hiking', art: 'Art', photography: 'Photography',
    history: 'History', science: 'Science', politics: 'Politics', dance: 'Dance', fashion: 'Fashion', animals: 'Animals', theatre: 'Theatre', volunteering: 'Volunteering', coding: 'Coding', cycling: 'Cycling',
  },
} as const
