export const tools = {
  tools: {
    list: {
      depreciation: { title: 'Depreciation', detail: 'What the car is worth, year by year' },
      'fuel-cost': { title: 'Fuel Cost', detail: 'A budget by day, week, month and year' },
      'fuel-efficiency': {
        title: 'Fuel Efficiency',
        detail: 'What your car really uses, from fill-ups',
      },
      distance: { title: 'Distance', detail: 'Trips measured by GPS' },
    },
    locked: '{{title}}. {{detail}}. Locked: needs Tallylane Plus.',
    offer: 'All four tools, unlimited scenarios and no ads.',
    seePlans: 'See plans',
  },
};
