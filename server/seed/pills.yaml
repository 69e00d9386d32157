pills:
  - {id: love, title: Love, colour: '#E0426A', order: 1}
  - {id: career, title: Career, colour: '#EE6F2D', order: 2}
  - {id: money, title: Money, colour: '#E3A712', order: 3}
  - {id: mind, title: Mind, colour: '#3E9B5C', order: 4}
  - {id: friendship, title: Friendship, colour: '#139C9E', order: 5}
  - {id: family, title: Family, colour: '#3777DB', order: 6}
  - {id: purpose, title: Purpose, colour: '#6553D9', order: 7}
  - {id: creativity, title: Creativity, colour: '#B444C4', order: 8}
