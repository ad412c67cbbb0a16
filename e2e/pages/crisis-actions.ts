import type { Phone } from "./phone";

export async function openCrisis(supervisorPhone: Phone, name: string): Promise<void> {
  await supervisorPhone.openTab("Logbook");
  await supervisorPhone.tapButton("Open crisis");
  const sheet = supervisorPhone.page.getByRole("dialog", { name: "Open a crisis" });
  await sheet.getByRole("textbox", { name: "Crisis name" }).fill(name);
  await sheet.getByRole("button", { name: "Open crisis" }).click();
  await supervisorPhone.answerDialog("Open crisis");
}

export async function closeCrisis(supervisorPhone: Phone): Promise<void> {
  await supervisorPhone.openTab("Crisis");
  await supervisorPhone.tapButton("Close crisis");
  await supervisorPhone.answerDialog("Close crisis");
}
