export const NextAppointmentCard = () => null;
