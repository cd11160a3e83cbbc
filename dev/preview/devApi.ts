/** Vite proxies this path to the development API. */
export const API_BASE_URL = `${window.location.origin}/api`;

export interface DemoAccount {
  email: string;
  label: string;
}

export interface ReceivedEmail {
  id: number;
  recipient: string;
  subject: string;
  text: string;
  html: string;
}

export interface DevSession {
  token: string;
  userId: string;
}

async function requestJson<Body>(
  path: string,
  options?: RequestInit,
): Promise<Body> {
  const response = await fetch(API_BASE_URL + path, options);
  if (!response.ok) {
    throw new Error(`${path} returned status ${response.status}.`);
  }
  return response.json();
}

export function listDemoAccounts(): Promise<DemoAccount[]> {
  return requestJson('/dev/accounts');
}

export function listEmails(): Promise<ReceivedEmail[]> {
  return requestJson('/dev/emails');
}

export function createDevSession(email: string): Promise<DevSession> {
  return requestJson('/dev/sessions', {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({email}),
  });
}
