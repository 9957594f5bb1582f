export interface Reply {
  status: number;
  body: string;
}

export const json = (body: unknown): Reply => ({status: 200, body: JSON.stringify(body)});

export const refusal = (status: number, reason: string): Reply => ({status, body: JSON.stringify({error: true, reason})});
