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
      edition_drafts: {
        Row: {
          attempt: string
          draft: Json | null
          problems: string[]
          run_id: string
          story: string
          writer: string
        }
        Insert: {
          attempt: string
          draft?: Json | null
          problems: string[]
          run_id: string
          story: string
          writer: string
        }
        Update: {
          attempt?: string
          draft?: Json | null
          problems?: string[]
          run_id?: string
          story?: string
          writer?: string
        }
        Relationships: [
          {
            foreignKeyName: "edition_drafts_run_id_fkey"
            columns: ["run_id"]
            referencedRelation: "edition_runs"
            referencedColumns: ["id"]
          },
        ]
      }
      edition_runs: {
        Row: {
          day: string
          id: string
          is_sample: boolean
          news_day: string
          published_at: string | null
          report: Json | null
          shortlist: Json | null
          started_at: string
        }
        Insert: {
          day: string
          id?: string
          is_sample: boolean
          news_day: string
          published_at?: string | null
          report?: Json | null
          shortlist?: Json | null
          started_at?: string
        }
        Update: {
          day?: string
          id?: string
          is_sample?: boolean
          news_day?: string
          published_at?: string | null
          report?: Json | null
          shortlist?: Json | null
          started_at?: string
        }
        Relationships: []
      }
      entitlements: {
        Row: {
          expires_at: string | null
          plan: Database["public"]["Enums"]["plan_id"] | null
          status: Database["public"]["Enums"]["access_status"]
          updated_at: string
          user_id: string
        }
        Insert: {
          expires_at?: string | null
          plan?: Database["public"]["Enums"]["plan_id"] | null
          status?: Database["public"]["Enums"]["access_status"]
          updated_at?: string
          user_id: string
        }
        Update: {
          expires_at?: string | null
          plan?: Database["public"]["Enums"]["plan_id"] | null
          status?: Database["public"]["Enums"]["access_status"]
          updated_at?: string
          user_id?: string
        }
        Relationships: [
          {
            foreignKeyName: "entitlements_user_id_fkey"
            columns: ["user_id"]
            referencedRelation: "users"
            referencedColumns: ["id"]
          },
        ]
      }
      feed_items: {
        Row: {
          feed: string
          html: string | null
          next_try_at: string | null
          problem: string | null
          published_at: string | null
          seen_at: string
          title: string
          tries: number
          url: string
        }
        Insert: {
          feed: string
          html?: string | null
          next_try_at?: string | null
          problem?: string | null
          published_at?: string | null
          seen_at: string
          title: string
          tries?: number
          url: string
        }
        Update: {
          feed?: string
          html?: string | null
          next_try_at?: string | null
          problem?: string | null
          published_at?: string | null
          seen_at?: string
          title?: string
          tries?: number
          url?: string
        }
        Relationships: []
      }
      feed_polls: {
        Row: {
          feed: string
          half_hour: string
          new_items: number
          problem: string | null
          skipped: NonNullable<Json>
        }
        Insert: {
          feed: string
          half_hour: string
          new_items?: number
          problem?: string | null
          skipped?: NonNullable<Json>
        }
        Update: {
          feed?: string
          half_hour?: string
          new_items?: number
          problem?: string | null
          skipped?: NonNullable<Json>
        }
        Relationships: []
      }
      flags: {
        Row: {
          created_at: string
          id: string
          reason: string
          resolved_at: string | null
          topic_id: string
          user_id: string
        }
        Insert: {
          created_at?: string
          id: string
          reason: string
          resolved_at?: string | null
          topic_id: string
          user_id: string
        }
        Update: {
          created_at?: string
          id?: string
          reason?: string
          resolved_at?: string | null
          topic_id?: string
          user_id?: string
        }
        Relationships: [
          {
            foreignKeyName: "flags_topic_id_fkey"
            columns: ["topic_id"]
            referencedRelation: "grouped_releases"
            referencedColumns: ["topic_id"]
          },
          {
            foreignKeyName: "flags_topic_id_fkey"
            columns: ["topic_id"]
            referencedRelation: "topics"
            referencedColumns: ["id"]
          },
          {
            foreignKeyName: "flags_user_id_fkey"
            columns: ["user_id"]
            referencedRelation: "users"
            referencedColumns: ["id"]
          },
        ]
      }
      pipeline_lease: {
        Row: {
          expires_at: string
          holder: string | null
          interruptions: number
          only_row: boolean
        }
        Insert: {
          expires_at: string
          holder?: string | null
          interruptions?: number
          only_row?: boolean
        }
        Update: {
          expires_at?: string
          holder?: string | null
          interruptions?: number
          only_row?: boolean
        }
        Relationships: []
      }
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
            referencedRelation: "grouped_releases"
            referencedColumns: ["topic_id"]
          },
          {
            foreignKeyName: "questions_topic_id_fkey"
            columns: ["topic_id"]
            referencedRelation: "topics"
            referencedColumns: ["id"]
          },
        ]
      }
      read_records: {
        Row: {
          read_at: string
          topic_id: string
          user_id: string
        }
        Insert: {
          read_at: string
          topic_id: string
          user_id: string
        }
        Update: {
          read_at?: string
          topic_id?: string
          user_id?: string
        }
        Relationships: [
          {
            foreignKeyName: "read_records_topic_id_fkey"
            columns: ["topic_id"]
            referencedRelation: "grouped_releases"
            referencedColumns: ["topic_id"]
          },
          {
            foreignKeyName: "read_records_topic_id_fkey"
            columns: ["topic_id"]
            referencedRelation: "topics"
            referencedColumns: ["id"]
          },
          {
            foreignKeyName: "read_records_user_id_fkey"
            columns: ["user_id"]
            referencedRelation: "users"
            referencedColumns: ["id"]
          },
        ]
      }
      review_events: {
        Row: {
          change_number: number
          happened_at: string
          happened_on: string
          id: string
          importance: number | null
          kind: Database["public"]["Enums"]["review_event_kind"]
          rating: Database["public"]["Enums"]["rating"] | null
          topic_id: string
          user_id: string
          voids: string | null
        }
        Insert: {
          change_number?: number
          happened_at: string
          happened_on: string
          id: string
          importance?: number | null
          kind: Database["public"]["Enums"]["review_event_kind"]
          rating?: Database["public"]["Enums"]["rating"] | null
          topic_id: string
          user_id: string
          voids?: string | null
        }
        Update: {
          change_number?: number
          happened_at?: string
          happened_on?: string
          id?: string
          importance?: number | null
          kind?: Database["public"]["Enums"]["review_event_kind"]
          rating?: Database["public"]["Enums"]["rating"] | null
          topic_id?: string
          user_id?: string
          voids?: string | null
        }
        Relationships: [
          {
            foreignKeyName: "review_events_topic_id_fkey"
            columns: ["topic_id"]
            referencedRelation: "grouped_releases"
            referencedColumns: ["topic_id"]
          },
          {
            foreignKeyName: "review_events_topic_id_fkey"
            columns: ["topic_id"]
            referencedRelation: "topics"
            referencedColumns: ["id"]
          },
          {
            foreignKeyName: "review_events_user_id_fkey"
            columns: ["user_id"]
            referencedRelation: "users"
            referencedColumns: ["id"]
          },
        ]
      }
      review_items: {
        Row: {
          due_on: string
          ease: number
          id: string
          interval_days: number
          is_resting: boolean
          lapses: number
          last_rating: Database["public"]["Enums"]["rating"]
          topic_id: string
          user_id: string
        }
        Insert: {
          due_on: string
          ease: number
          id?: string
          interval_days: number
          is_resting?: boolean
          lapses: number
          last_rating: Database["public"]["Enums"]["rating"]
          topic_id: string
          user_id: string
        }
        Update: {
          due_on?: string
          ease?: number
          id?: string
          interval_days?: number
          is_resting?: boolean
          lapses?: number
          last_rating?: Database["public"]["Enums"]["rating"]
          topic_id?: string
          user_id?: string
        }
        Relationships: [
          {
            foreignKeyName: "review_items_topic_id_fkey"
            columns: ["topic_id"]
            referencedRelation: "grouped_releases"
            referencedColumns: ["topic_id"]
          },
          {
            foreignKeyName: "review_items_topic_id_fkey"
            columns: ["topic_id"]
            referencedRelation: "topics"
            referencedColumns: ["id"]
          },
          {
            foreignKeyName: "review_items_user_id_fkey"
            columns: ["user_id"]
            referencedRelation: "users"
            referencedColumns: ["id"]
          },
        ]
      }
      source_events: {
        Row: {
          body: string
          domain: string
          fingerprint: string | null
          id: string
          is_sample: boolean
          issuer: string
          language: string
          listed_at: string | null
          news_at: string | null
          published_at: string
          relevance: Json | null
          seen_at: string
          source: string
          story: string | null
          title: string
          url: string
        }
        Insert: {
          body: string
          domain: string
          fingerprint?: string | null
          id?: string
          is_sample?: boolean
          issuer: string
          language?: string
          listed_at?: string | null
          news_at?: never
          published_at: string
          relevance?: Json | null
          seen_at?: string
          source: string
          story?: string | null
          title: string
          url: string
        }
        Update: {
          body?: string
          domain?: string
          fingerprint?: string | null
          id?: string
          is_sample?: boolean
          issuer?: string
          language?: string
          listed_at?: string | null
          news_at?: never
          published_at?: string
          relevance?: Json | null
          seen_at?: string
          source?: string
          story?: string | null
          title?: string
          url?: string
        }
        Relationships: []
      }
      story_topics: {
        Row: {
          story: string
          topic_id: string
        }
        Insert: {
          story: string
          topic_id: string
        }
        Update: {
          story?: string
          topic_id?: string
        }
        Relationships: [
          {
            foreignKeyName: "story_topics_topic_id_fkey"
            columns: ["topic_id"]
            referencedRelation: "grouped_releases"
            referencedColumns: ["topic_id"]
          },
          {
            foreignKeyName: "story_topics_topic_id_fkey"
            columns: ["topic_id"]
            referencedRelation: "topics"
            referencedColumns: ["id"]
          },
        ]
      }
      study_windows: {
        Row: {
          days: number[]
          enabled: boolean
          id: string
          label: string
          minutes: number
          position: number
          start_time: string
          user_id: string
        }
        Insert: {
          days: number[]
          enabled?: boolean
          id: string
          label: string
          minutes: number
          position: number
          start_time: string
          user_id: string
        }
        Update: {
          days?: number[]
          enabled?: boolean
          id?: string
          label?: string
          minutes?: number
          position?: number
          start_time?: string
          user_id?: string
        }
        Relationships: [
          {
            foreignKeyName: "study_windows_user_id_fkey"
            columns: ["user_id"]
            referencedRelation: "users"
            referencedColumns: ["id"]
          },
        ]
      }
      test_attempts: {
        Row: {
          answered_at: string
          answers: number[]
          change_number: number
          id: string
          score: number
          started_at: string
          submitted_at: string | null
          test_set_id: string
          user_id: string
        }
        Insert: {
          answered_at: string
          answers: number[]
          change_number?: number
          id?: string
          score: number
          started_at: string
          submitted_at?: string | null
          test_set_id: string
          user_id: string
        }
        Update: {
          answered_at?: string
          answers?: number[]
          change_number?: number
          id?: string
          score?: number
          started_at?: string
          submitted_at?: string | null
          test_set_id?: string
          user_id?: string
        }
        Relationships: [
          {
            foreignKeyName: "test_attempts_test_set_id_fkey"
            columns: ["test_set_id"]
            referencedRelation: "test_sets"
            referencedColumns: ["id"]
          },
          {
            foreignKeyName: "test_attempts_user_id_fkey"
            columns: ["user_id"]
            referencedRelation: "users"
            referencedColumns: ["id"]
          },
        ]
      }
      test_sets: {
        Row: {
          created_at: string
          exam_id: Database["public"]["Enums"]["exam_id"]
          id: string
          kind: Database["public"]["Enums"]["test_kind"]
          question_ids: string[]
          section: string | null
          user_id: string | null
          week_start: string | null
        }
        Insert: {
          created_at?: string
          exam_id: Database["public"]["Enums"]["exam_id"]
          id?: string
          kind: Database["public"]["Enums"]["test_kind"]
          question_ids: string[]
          section?: string | null
          user_id?: string | null
          week_start?: string | null
        }
        Update: {
          created_at?: string
          exam_id?: Database["public"]["Enums"]["exam_id"]
          id?: string
          kind?: Database["public"]["Enums"]["test_kind"]
          question_ids?: string[]
          section?: string | null
          user_id?: string | null
          week_start?: string | null
        }
        Relationships: [
          {
            foreignKeyName: "test_sets_user_id_fkey"
            columns: ["user_id"]
            referencedRelation: "users"
            referencedColumns: ["id"]
          },
        ]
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
            referencedRelation: "grouped_releases"
            referencedColumns: ["topic_id"]
          },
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
      users: {
        Row: {
          auth_subject: string
          created_at: string
          deletion_requested_at: string | null
          exam_date: string | null
          exam_id: Database["public"]["Enums"]["exam_id"] | null
          id: string
          review_cap_on: string | null
          role: Database["public"]["Enums"]["user_role"]
          settings_stamps: NonNullable<Json>
          sync_clock: number
          timezone: string
          trial_ends_at: string
        }
        Insert: {
          auth_subject?: never
          created_at?: string
          deletion_requested_at?: string | null
          exam_date?: string | null
          exam_id?: Database["public"]["Enums"]["exam_id"] | null
          id: string
          review_cap_on?: string | null
          role?: Database["public"]["Enums"]["user_role"]
          settings_stamps?: NonNullable<Json>
          sync_clock?: number
          timezone?: string
          trial_ends_at?: string
        }
        Update: {
          auth_subject?: never
          created_at?: string
          deletion_requested_at?: string | null
          exam_date?: string | null
          exam_id?: Database["public"]["Enums"]["exam_id"] | null
          id?: string
          review_cap_on?: string | null
          role?: Database["public"]["Enums"]["user_role"]
          settings_stamps?: NonNullable<Json>
          sync_clock?: number
          timezone?: string
          trial_ends_at?: string
        }
        Relationships: []
      }
    }
    Views: {
      grouped_releases: {
        Row: {
          cited_urls: string[] | null
          closed_to: Database["public"]["Enums"]["exam_id"][] | null
          fingerprint: string | null
          is_sample: boolean | null
          news_at: string | null
          published_at: string | null
          relevance: Json | null
          source: string | null
          story: string | null
          title: string | null
          topic_id: string | null
          url: string | null
        }
        Relationships: []
      }
    }
    Functions: {
      add_releases: {
        Args: { as_samples: boolean; releases: Json }
        Returns: undefined
      }
      all_review_events: { Args: { account: string }; Returns: Json }
      correct_topic: {
        Args: {
          correction: Json
          seen_flags: number
          seen_revision: number
          topic: string
        }
        Returns: undefined
      }
      create_sectional_test: {
        Args: {
          exam: Database["public"]["Enums"]["exam_id"]
          question_count: number
          section: string
        }
        Returns: string
      }
      dismiss_flags: {
        Args: { seen_flags: number; seen_revision: number; topic: string }
        Returns: undefined
      }
      file_flag: {
        Args: {
          account: string
          flag_id: string
          reason: string
          topic: string
        }
        Returns: undefined
      }
      flagged_topics: { Args: Record<PropertyKey, never>; Returns: Json }
      keep_account: { Args: Record<PropertyKey, never>; Returns: undefined }
      open_edition_run: {
        Args: { for_day: string; for_news_day: string; of_samples: boolean }
        Returns: {
          day: string
          id: string
          is_sample: boolean
          news_day: string
          published_at: string | null
          report: Json | null
          shortlist: Json | null
          started_at: string
        }
        SetofOptions: {
          from: "*"
          to: "edition_runs"
          isOneToOne: true
          isSetofReturn: false
        }
      }
      prune_pipeline: { Args: { as_of: string }; Returns: undefined }
      publish_edition: {
        Args: { run_id: string; run_report: Json; topics: Json }
        Returns: boolean
      }
      record_subscription: {
        Args: {
          expires_at: string
          plan: Database["public"]["Enums"]["plan_id"]
          store: string
        }
        Returns: undefined
      }
      request_deletion: { Args: { account: string }; Returns: undefined }
      save_grouping: { Args: { releases: Json }; Returns: undefined }
      search_topics: {
        Args: {
          before_id?: string
          exam?: Database["public"]["Enums"]["exam_id"]
          from_day?: string
          query?: string
          subject?: string
          to_day?: string
        }
        Returns: Json
      }
      sync_commit: {
        Args: {
          account: string
          held_ids: string[]
          seen_clock: number
          since: number
          writes?: Json
        }
        Returns: Json
      }
      sync_state: {
        Args: {
          account: string
          entry_ids: string[]
          set_ids: string[]
          topic_ids: string[]
        }
        Returns: Json
      }
      take_pipeline_lease: { Args: { new_holder: string }; Returns: number }
      test_overview: {
        Args: {
          exam: Database["public"]["Enums"]["exam_id"]
          sections: string[]
        }
        Returns: Json
      }
      test_paper: { Args: { set_id: string }; Returns: Json }
      topic_changes: {
        Args: {
          exam: Database["public"]["Enums"]["exam_id"]
          needs_editions: boolean
          since?: number
        }
        Returns: Json
      }
      topic_headings: { Args: { ids: string[] }; Returns: Json }
      topic_texts: {
        Args: { exam: Database["public"]["Enums"]["exam_id"]; ids: string[] }
        Returns: Json
      }
      unpublish_topic: {
        Args: { seen_flags: number; seen_revision: number; topic: string }
        Returns: undefined
      }
      weekly_candidates: {
        Args: {
          exam: Database["public"]["Enums"]["exam_id"]
          week_start: string
        }
        Returns: {
          id: string
          importance: number
          is_from_week: boolean
          subject: string
          topic_id: string
        }[]
      }
    }
    Enums: {
      access_status: "trial" | "free" | "pro" | "expired"
      exam_id: "RBI_B" | "SEBI_A" | "NABARD_AB" | "UPSC_CSE" | "CLAT_PG"
      plan_id: "monthly" | "yearly"
      rating: "again" | "shaky" | "good" | "easy"
      review_event_kind: "rate" | "undo" | "read" | "rest"
      test_kind: "weekly" | "sectional"
      topic_status: "draft" | "published" | "flagged" | "unpublished"
      user_role: "aspirant" | "editor"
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
      access_status: ["trial", "free", "pro", "expired"],
      exam_id: ["RBI_B", "SEBI_A", "NABARD_AB", "UPSC_CSE", "CLAT_PG"],
      plan_id: ["monthly", "yearly"],
      rating: ["again", "shaky", "good", "easy"],
      review_event_kind: ["rate", "undo", "read", "rest"],
      test_kind: ["weekly", "sectional"],
      topic_status: ["draft", "published", "flagged", "unpublished"],
      user_role: ["aspirant", "editor"],
    },
  },
} as const

