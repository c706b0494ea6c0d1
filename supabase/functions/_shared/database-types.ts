// Generated from the migrations by `npm run types`.
export type Json =
  | string
  | number
  | boolean
  | null
  | { [key: string]: Json | undefined }
  | Json[]

export type Database = {
  public: {
    Tables: {
      questions: {
        Row: {
          correct_index: number
          explanation: string
          id: string
          options: string[]
          stem: string
          topic_id: string
          withdrawn_at: string | null
        }
        Insert: {
          correct_index: number
          explanation: string
          id?: string
          options: string[]
          stem: string
          topic_id: string
          withdrawn_at?: string | null
        }
        Update: {
          correct_index?: number
          explanation?: string
          id?: string
          options?: string[]
          stem?: string
          topic_id?: string
          withdrawn_at?: string | null
        }
        Relationships: [
          {
            foreignKeyName: "questions_topic_id_fkey"
            columns: ["topic_id"]
            referencedRelation: "topics"
            referencedColumns: ["id"]
          },
        ]
      }
      source_events: {
        Row: {
          body: string
          domain: string
          id: string
          issuer: string
          language: string
          published_at: string
          seen_at: string
          source: string
          title: string
          url: string
        }
        Insert: {
          body: string
          domain: string
          id?: string
          issuer: string
          language?: string
          published_at: string
          seen_at?: string
          source: string
          title: string
          url: string
        }
        Update: {
          body?: string
          domain?: string
          id?: string
          issuer?: string
          language?: string
          published_at?: string
          seen_at?: string
          source?: string
          title?: string
          url?: string
        }
        Relationships: []
      }
      topic_exams: {
        Row: {
          exam_id: Database["public"]["Enums"]["exam_id"]
          importance: number
          published_on: string
          sample_correct_index: number
          sample_explanation: string
          sample_options: string[]
          sample_question: string
          subject: string
          topic_id: string
          why_angle: string
        }
        Insert: {
          exam_id: Database["public"]["Enums"]["exam_id"]
          importance: number
          published_on: string
          sample_correct_index: number
          sample_explanation: string
          sample_options: string[]
          sample_question: string
          subject: string
          topic_id: string
          why_angle: string
        }
        Update: {
          exam_id?: Database["public"]["Enums"]["exam_id"]
          importance?: number
          published_on?: string
          sample_correct_index?: number
          sample_explanation?: string
          sample_options?: string[]
          sample_question?: string
          subject?: string
          topic_id?: string
          why_angle?: string
        }
        Relationships: [
          {
            foreignKeyName: "topic_exams_topic_id_fkey"
            columns: ["topic_id"]
            referencedRelation: "topics"
            referencedColumns: ["id"]
          },
        ]
      }
      topics: {
        Row: {
          corrected_at: string | null
          event_date: string
          id: string
          is_sample: boolean
          published_on: string
          read_text: string
          remember_facts: string[]
          revision: number
          source_event_ids: string[]
          status: Database["public"]["Enums"]["topic_status"]
          title: string
          understand_text: string
        }
        Insert: {
          corrected_at?: string | null
          event_date: string
          id?: string
          is_sample?: boolean
          published_on: string
          read_text: string
          remember_facts: string[]
          revision?: number
          source_event_ids?: string[]
          status?: Database["public"]["Enums"]["topic_status"]
          title: string
          understand_text: string
        }
        Update: {
          corrected_at?: string | null
          event_date?: string
          id?: string
          is_sample?: boolean
          published_on?: string
          read_text?: string
          remember_facts?: string[]
          revision?: number
          source_event_ids?: string[]
          status?: Database["public"]["Enums"]["topic_status"]
          title?: string
          understand_text?: string
        }
        Relationships: []
      }
    }
    Views: {
      [_ in never]: never
    }
    Functions: {
    }
    Enums: {
      exam_id: "RBI_B" | "SEBI_A" | "NABARD_AB" | "UPSC_CSE" | "CLAT_PG"
      topic_status: "draft" | "published" | "flagged" | "unpublished"
    }
    CompositeTypes: {
      [_ in never]: never
    }
  }
}

type DatabaseWithoutInternals = Omit<Database, "__InternalSupabase">

type DefaultSchema = DatabaseWithoutInternals[Extract<keyof Database, "public">]

export type Tables<
  DefaultSchemaTableNameOrOptions extends
    | keyof (DefaultSchema["Tables"] & DefaultSchema["Views"])
    | { schema: keyof DatabaseWithoutInternals },
  TableName extends (DefaultSchemaTableNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals
  }
    ? keyof (DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Tables"] &
        DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Views"])
    : never) = never,
> = DefaultSchemaTableNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals
}
  ? (DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Tables"] &
      DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Views"])[TableName] extends {
      Row: infer R
    }
    ? R
    : never
  : DefaultSchemaTableNameOrOptions extends keyof (DefaultSchema["Tables"] &
        DefaultSchema["Views"])
    ? (DefaultSchema["Tables"] &
        DefaultSchema["Views"])[DefaultSchemaTableNameOrOptions] extends {
        Row: infer R
      }
      ? R
      : never
    : never

export type TablesInsert<
  DefaultSchemaTableNameOrOptions extends
    | keyof DefaultSchema["Tables"]
    | { schema: keyof DatabaseWithoutInternals },
  TableName extends (DefaultSchemaTableNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals
  }
    ? keyof DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Tables"]
    : never) = never,
> = DefaultSchemaTableNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals
}
  ? DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Tables"][TableName] extends {
      Insert: infer I
    }
    ? I
    : never
  : DefaultSchemaTableNameOrOptions extends keyof DefaultSchema["Tables"]
    ? DefaultSchema["Tables"][DefaultSchemaTableNameOrOptions] extends {
        Insert: infer I
      }
      ? I
      : never
    : never

export type TablesUpdate<
  DefaultSchemaTableNameOrOptions extends
    | keyof DefaultSchema["Tables"]
    | { schema: keyof DatabaseWithoutInternals },
  TableName extends (DefaultSchemaTableNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals
  }
    ? keyof DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Tables"]
    : never) = never,
> = DefaultSchemaTableNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals
}
  ? DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Tables"][TableName] extends {
      Update: infer U
    }
    ? U
    : never
  : DefaultSchemaTableNameOrOptions extends keyof DefaultSchema["Tables"]
    ? DefaultSchema["Tables"][DefaultSchemaTableNameOrOptions] extends {
        Update: infer U
      }
      ? U
      : never
    : never

export type Enums<
  DefaultSchemaEnumNameOrOptions extends
    | keyof DefaultSchema["Enums"]
    | { schema: keyof DatabaseWithoutInternals },
  EnumName extends (DefaultSchemaEnumNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals
  }
    ? keyof DatabaseWithoutInternals[DefaultSchemaEnumNameOrOptions["schema"]]["Enums"]
    : never) = never,
> = DefaultSchemaEnumNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals
}
  ? DatabaseWithoutInternals[DefaultSchemaEnumNameOrOptions["schema"]]["Enums"][EnumName]
  : DefaultSchemaEnumNameOrOptions extends keyof DefaultSchema["Enums"]
    ? DefaultSchema["Enums"][DefaultSchemaEnumNameOrOptions]
    : never

export type CompositeTypes<
  PublicCompositeTypeNameOrOptions extends
    | keyof DefaultSchema["CompositeTypes"]
    | { schema: keyof DatabaseWithoutInternals },
  CompositeTypeName extends (PublicCompositeTypeNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals
  }
    ? keyof DatabaseWithoutInternals[PublicCompositeTypeNameOrOptions["schema"]]["CompositeTypes"]
    : never) = never,
> = PublicCompositeTypeNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals
}
  ? DatabaseWithoutInternals[PublicCompositeTypeNameOrOptions["schema"]]["CompositeTypes"][CompositeTypeName]
  : PublicCompositeTypeNameOrOptions extends keyof DefaultSchema["CompositeTypes"]
    ? DefaultSchema["CompositeTypes"][PublicCompositeTypeNameOrOptions]
    : never

export const Constants = {
  public: {
    Enums: {
      exam_id: ["RBI_B", "SEBI_A", "NABARD_AB", "UPSC_CSE", "CLAT_PG"],
      topic_status: ["draft", "published", "flagged", "unpublished"],
    },
  },
} as const

