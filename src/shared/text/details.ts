/** Joins the details that are present: "Nurse · 1 h ago · edited". */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
