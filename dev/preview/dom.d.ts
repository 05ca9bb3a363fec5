/// <reference lib="dom" />

// The DOM library's FormData shadows React Native's, which accepts a file by URI.
interface FormData {
  append(name: string, value: { uri: string; name?: string; type?: string }): void;
}
